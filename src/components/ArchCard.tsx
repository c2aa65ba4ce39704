import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import type {Tone} from '../theme/colors';
import {RADII, SPACING} from '../theme/tokens';
import {AppText} from './AppText';
import {CoverImage, type CoverSource} from './CoverImage';
import {Touchable} from './Touchable';

const CARD_WIDTH = 140;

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
  return (
    <Touchable
      aria-label={`${title}, ${overline}, ${subtitle}`}
      onPress={onPress}
      style={styles.card}>
      <CoverImage {...cover} height={150} style={styles.image} />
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
  card: {width: CARD_WIDTH, gap: 1},
  image: {
    borderRadius: RADII.button,
    borderTopLeftRadius: CARD_WIDTH / 2,
    borderTopRightRadius: CARD_WIDTH / 2,
  },
  overline: {marginTop: SPACING.sm, letterSpacing: 0.8},
});
