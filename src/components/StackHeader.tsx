import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {MAX_FONT_SCALES, SIZES, SPACING} from '../theme/tokens';
import {AppText} from './AppText';
import {IconButton} from './IconButton';

export function StackHeader({title}: {title: string}): ReactElement {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton icon="chevron-left" accessibilityLabel="Back" onPress={navigation.goBack} />
      <View style={styles.titleArea}>
        <AppText
          role="heading"
          variant="rowTitle"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_FONT_SCALES.bar}
          style={styles.title}>
          {title}
        </AppText>
        <View style={styles.spacer} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.lg,
  },
  titleArea: {flex: 1, flexDirection: 'row'},
  title: {
    maxWidth: '100%',
    flexGrow: 1,
    flexShrink: 0,
    fontSize: 18,
    lineHeight: 23,
    textAlign: 'center',
  },
  // Mirrors the Back button to centre the title, and shrinks before the title wraps.
  spacer: {width: SIZES.touchTarget + SPACING.sm, flexShrink: 1},
});
