import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Skeleton, SkeletonBlock, SkeletonRows} from '../../../components/Skeleton';
import {SPACING} from '../../../theme/tokens';

export function ResultSkeleton({rowCount}: {rowCount: number}): ReactElement {
  return (
    <Skeleton>
      <View style={styles.heading}>
        <SkeletonBlock height={12} width={96} />
      </View>
      <SkeletonRows count={rowCount} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  heading: {alignItems: 'center', paddingVertical: SPACING.lg},
});
