import type {ReactElement, ReactNode} from 'react';
import {type DimensionValue, type StyleProp, View, type ViewStyle} from 'react-native';
import Animated, {css, useReducedMotion} from 'react-native-reanimated';

import {RADII, SIZES, SPACING} from '../theme/tokens';
import {createThemedStyles} from '../theme/useTheme';
import {Card} from './Card';

interface SkeletonProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Wraps blocks in the shape of the content that is loading. */
export function Skeleton({children, style}: SkeletonProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={!isMotionReduced && animations.pulse}>
      <View style={style}>{children}</View>
    </Animated.View>
  );
}

interface SkeletonBlockProps {
  height: number;
  width?: DimensionValue;
  radius?: number;
}

export function SkeletonBlock({
  height,
  width = '100%',
  radius = RADII.badge,
}: SkeletonBlockProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.block, {height, width, borderRadius: radius}]} />;
}

/** The shape of `count` rows that have a thumbnail and three lines. */
export function SkeletonRows({count}: {count: number}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.rows}>
      {Array.from({length: count}, (_, index) => (
        <Card key={index} style={styles.row}>
          <SkeletonBlock height={SIZES.thumbnail} width={SIZES.thumbnail} radius={RADII.button} />
          <View style={styles.lines}>
            <SkeletonBlock height={16} width="75%" />
            <SkeletonBlock height={12} width="50%" />
            <SkeletonBlock height={12} width="40%" />
          </View>
        </Card>
      ))}
    </View>
  );
}

/** The skeleton of a screen that is a list of rows. */
export function ListSkeleton(): ReactElement {
  const styles = useStyles();
  return (
    <Skeleton style={styles.list}>
      <SkeletonRows count={6} />
    </Skeleton>
  );
}

const animations = css.create({
  pulse: {
    animationName: {to: {opacity: 0.5}},
    animationDuration: '900ms',
    animationDirection: 'alternate',
    animationIterationCount: 'infinite',
  },
});

const useStyles = createThemedStyles(colors => ({
  block: {backgroundColor: colors.neutralTint},
  list: {paddingHorizontal: SPACING.gutter},
  rows: {gap: SPACING.md},
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md},
  lines: {flex: 1, gap: SPACING.sm},
}));
