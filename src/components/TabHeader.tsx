import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {MAX_FONT_SCALES, SPACING} from '../theme/tokens';
import {AppText} from './AppText';

interface TabHeaderProps {
  title: string;
  overline?: ReactNode;
  trailing?: ReactNode;
}

export function TabHeader({title, overline, trailing}: TabHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      {overline}
      <View style={styles.titleRow}>
        <AppText
          role="heading"
          variant="tabTitle"
          maxFontSizeMultiplier={MAX_FONT_SCALES.bar}
          style={styles.title}>
          {title}
        </AppText>
        {trailing}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {paddingHorizontal: SPACING.gutter, paddingTop: SPACING.sm, paddingBottom: SPACING.md},
  titleRow: {flexDirection: 'row', alignItems: 'center'},
  title: {flex: 1},
});
