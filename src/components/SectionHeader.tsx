import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {SIZES, SPACING} from '../theme/tokens';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

interface SectionHeaderProps {
  title: string;
  onSeeAll?: () => void;
}

export function SectionHeader({title, onSeeAll}: SectionHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="section" style={styles.title}>
        {title}
      </AppText>
      {onSeeAll && (
        <Touchable aria-label={`See all: ${title}`} onPress={onSeeAll} style={styles.action}>
          <AppText variant="label" color="accent">
            See all
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: SPACING.lg,
    marginBottom: SPACING.xxs,
  },
  title: {flex: 1},
  action: {minHeight: SIZES.touchTarget, justifyContent: 'center', paddingLeft: SPACING.md},
});
