import {memo, type ReactElement} from 'react';

import type {VenueSummary} from '../../api/generated';
import {ArchCardList} from '../../components/ArchCardList';
import {SectionHeader} from '../../components/SectionHeader';
import {listHighlights} from '../../features/discover/listHighlights';
import {formatDistanceOrTown, joinDetails, SUBJECT_LABELS} from '../../features/venues/labels';
import {useOpenVenue} from '../venue/useOpenVenue';

export const HighlightsSection = memo(function HighlightsSection({
  venues,
}: {
  venues: readonly VenueSummary[];
}): ReactElement | null {
  const openVenue = useOpenVenue();
  const highlights = listHighlights(venues);
  if (highlights.length === 0) {
    return null;
  }
  const cards = highlights.map(venue => ({
    cover: {id: venue.id, subject: venue.subject, url: venue.cardImageUrl},
    overline: SUBJECT_LABELS[venue.subject],
    title: venue.name,
    subtitle: joinDetails(formatDistanceOrTown(venue), venue.admission === 'free' && 'Free'),
    onPress: () => openVenue(venue),
  }));
  return (
    <>
      <SectionHeader title="Highlights" />
      <ArchCardList cards={cards} />
    </>
  );
});
