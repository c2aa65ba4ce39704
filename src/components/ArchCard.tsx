import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';

import type {Tone} from '../theme/colors';
import {MIN_REGULAR_WIDTH, RADII, SPACING} from '../theme/tokens';
import {useFontScale} from '../theme/useFontScale';
import {AppText} from './AppText';
import {CoverImage, type CoverSource} from './CoverImage';
import {Touchable} from './Touchable';

const CARD_WIDTH = 140;
/** Keeps the edge of a third card in view, which shows that the list scrolls. */
const COMPACT_CARD_WIDTH = 128;
const ARCH_SIDE_HEIGHT = 80;

interface ArchCardProps {
  cover: CoverSource;
  overline: string;
  overlineTone?: Tone;
  title: string;
  subtitle: string;
  onPress: () => void;
}

/** An arched picture with a caption, for a `HorizontalList`. */
export function ArchCard({
  cover,
  overline,
  overlineTone = 'accent',
  title,
  subtitle,
  onPress,
}: ArchCardProps): ReactElement {
  const isCompact = useWindowDimensions().width < MIN_REGULAR_WIDTH;
  const width = (isCompact ? COMPACT_CARD_WIDTH : CARD_WIDTH) * useFontScale();
  const archRadii = {borderTopLeftRadius: width / 2, borderTopRightRadius: width / 2};
  return (
    <Touchable
      aria-label={`${title}, ${overline}, ${subtitle}`}
      onPress={onPress}
      style={[styles.card, {width}]}>
      <CoverImage
        {...cover}
        height={width / 2 + ARCH_SIDE_HEIGHT}
        style={[styles.image, archRadii]}
      />
      <AppText variant="overline" color={overlineTone} numberOfLines={2} style={styles.overline}>
        {overline}
      </AppText>
      <AppText variant="label" numberOfLines={2}>
        {title}
      </AppText>
      <AppText variant="secondary" color="neutral" numberOfLines={1}>
        {subtitle}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {gap: 1},
  image: {borderRadius: RADII.button},
  overline: {marginTop: SPACING.sm, letterSpacing: 0.8},
});
