import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {Tone} from '../theme/colors';
import {RADII, SPACING} from '../theme/tokens';
import {useFontScale} from '../theme/useFontScale';
import {useIsCompactLayout} from '../theme/useIsCompactLayout';
import {AppText} from './AppText';
import {CoverImage, type CoverSource} from './CoverImage';
import {HorizontalList} from './HorizontalList';
import {ThumbnailRow} from './ThumbnailRow';
import {Touchable} from './Touchable';

const CARD_WIDTH = 140;
/** Keeps the edge of a third card in view, which shows that the list scrolls. */
const COMPACT_CARD_WIDTH = 128;
const ARCH_SIDE_HEIGHT = 80;

interface CardContent {
  cover: CoverSource;
  overline: string;
  overlineTone?: Tone;
  title: string;
  subtitle: string;
  onPress: () => void;
}

function getAccessibilityLabel({title, overline, subtitle}: CardContent): string {
  return `${title}, ${overline}, ${subtitle}`;
}

function Caption({card, isWide = false}: {card: CardContent; isWide?: boolean}): ReactElement {
  const {overline, overlineTone = 'accent', title, subtitle} = card;
  return (
    <View style={styles.caption}>
      <AppText variant="overline" color={overlineTone} numberOfLines={2} style={styles.overline}>
        {overline}
      </AppText>
      <AppText variant={isWide ? 'rowTitle' : 'label'} numberOfLines={isWide ? 3 : 2}>
        {title}
      </AppText>
      <AppText variant="secondary" color="neutral" numberOfLines={isWide ? 2 : 1}>
        {subtitle}
      </AppText>
    </View>
  );
}

function ArchCard({card}: {card: CardContent}): ReactElement {
  const width = (useIsCompactLayout() ? COMPACT_CARD_WIDTH : CARD_WIDTH) * useFontScale();
  const archRadii = {borderTopLeftRadius: width / 2, borderTopRightRadius: width / 2};
  return (
    <Touchable aria-label={getAccessibilityLabel(card)} onPress={card.onPress} style={{width}}>
      <CoverImage
        {...card.cover}
        height={width / 2 + ARCH_SIDE_HEIGHT}
        style={[styles.image, archRadii]}
      />
      <Caption card={card} />
    </Touchable>
  );
}

/** Arched pictures with captions, side by side. A single card becomes a full-width row. */
export function ArchCardList({cards}: {cards: readonly CardContent[]}): ReactElement {
  const [firstCard] = cards;
  if (firstCard !== undefined && cards.length === 1) {
    return (
      <ThumbnailRow
        cover={firstCard.cover}
        accessibilityLabel={getAccessibilityLabel(firstCard)}
        onPress={firstCard.onPress}>
        <Caption card={firstCard} isWide />
      </ThumbnailRow>
    );
  }
  return (
    <HorizontalList>
      {cards.map(card => (
        <ArchCard key={card.cover.id} card={card} />
      ))}
    </HorizontalList>
  );
}

const styles = StyleSheet.create({
  image: {marginBottom: SPACING.sm, borderRadius: RADII.button},
  caption: {gap: 1},
  overline: {letterSpacing: 0.8},
});
