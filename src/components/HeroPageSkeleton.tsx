import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {RADII, SPACING} from '../theme/tokens';
import {Skeleton, SkeletonBlock} from './Skeleton';

export function HeroPageSkeleton({heroHeight}: {heroHeight: number}): ReactElement {
  return (
    <Skeleton>
      <SkeletonBlock height={heroHeight} radius={0} />
      <View style={styles.body}>
        <SkeletonBlock height={12} width="45%" />
        <SkeletonBlock height={30} width="80%" />
        <SkeletonBlock height={14} />
        <SkeletonBlock height={14} width="65%" />
        <SkeletonBlock height={180} radius={RADII.card} />
        <SkeletonBlock height={160} radius={RADII.card} />
      </View>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  body: {gap: SPACING.md, padding: SPACING.gutter},
});
