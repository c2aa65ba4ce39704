import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {AppText} from '../../components/AppText';
import type {IconName} from '../../components/Icon';
import {IconDisc} from '../../components/IconDisc';
import {MAX_FONT_SCALES, SPACING} from '../../theme/tokens';

/** In a shorter window, the icon would push the form below the keyboard. */
const MIN_WINDOW_HEIGHT_FOR_ICON = 700;
const MAX_FULL_SIZE_TITLE_LENGTH = 50;

interface SignInHeadingProps {
  icon: IconName;
  title: string;
  message: string;
  isAboveForm?: boolean;
}

export function SignInHeading({
  icon,
  title,
  message,
  isAboveForm = false,
}: SignInHeadingProps): ReactElement {
  const isCompact = useWindowDimensions().height < MIN_WINDOW_HEIGHT_FOR_ICON && isAboveForm;
  const isTitleSmall = isCompact || title.length > MAX_FULL_SIZE_TITLE_LENGTH;
  return (
    <View style={styles.heading}>
      {!isCompact && (
        <View style={styles.icon}>
          <IconDisc icon={icon} />
        </View>
      )}
      <AppText
        role="heading"
        variant={isTitleSmall ? 'section' : 'pageTitle'}
        numberOfLines={4}
        maxFontSizeMultiplier={MAX_FONT_SCALES.title}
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
