import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {Skeleton, SkeletonBlock, SkeletonRows} from '../../components/Skeleton';
import {RADII, SPACING} from '../../theme/tokens';
import {SUGGESTION_CARD_HEIGHT} from './SomewhereDifferentCard';

export function DiscoverSkeleton(): ReactElement {
  return (
    <Skeleton style={styles.content}>
      <SkeletonBlock height={SUGGESTION_CARD_HEIGHT} radius={RADII.chip} />
      <SkeletonBlock height={22} width="35%" />
      <SkeletonRows count={4} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  content: {gap: SPACING.gutter, paddingHorizontal: SPACING.gutter},
});
