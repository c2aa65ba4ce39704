import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {AppText} from '../../components/AppText';
import type {IconName} from '../../components/Icon';
import {IconDisc} from '../../components/IconDisc';
import {SPACING} from '../../theme/tokens';

/** In a shorter window, the icon would push the form below the keyboard. */
const MIN_WINDOW_HEIGHT_FOR_ICON = 700;

interface SignInHeadingProps {
  icon: IconName;
  title: string;
  message: string;
}

export function SignInHeading({icon, title, message}: SignInHeadingProps): ReactElement {
  const isTallWindow = useWindowDimensions().height >= MIN_WINDOW_HEIGHT_FOR_ICON;
  return (
    <View style={styles.heading}>
      {isTallWindow && (
        <View style={styles.icon}>
          <IconDisc icon={icon} />
        </View>
      )}
      <AppText
        role="heading"
        variant={isTallWindow ? 'pageTitle' : 'cardTitle'}
        numberOfLines={3}
        maxFontSizeMultiplier={1.4}
        style={styles.text}>
        {title}
      </AppText>
      <AppText aria-live="polite" color="neutral" style={styles.text}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {gap: SPACING.sm, marginBottom: SPACING.sm},
  icon: {marginTop: SPACING.gutter, marginBottom: SPACING.md},
  text: {textAlign: 'center'},
});
