import type {ReactElement, ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';

import {SPACING} from '../theme/tokens';

interface HorizontalListProps {
  children: ReactNode;
  gap?: number;
}

/** A short row of cards or chips that scrolls into its parent's gutters. */
export function HorizontalList({children, gap = SPACING.md}: HorizontalListProps): ReactElement {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={[styles.content, {gap}]}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: {flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.gutter},
  content: {paddingHorizontal: SPACING.gutter},
});
