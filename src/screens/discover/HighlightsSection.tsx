import {memo, type ReactElement} from 'react';

import type {VenueSummary} from '../../api/generated';
import {ArchCard} from '../../components/ArchCard';
import {HorizontalList} from '../../components/HorizontalList';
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
  return (
    <>
      <SectionHeader title="Highlights" />
      <HorizontalList>
        {highlights.map(venue => (
          <ArchCard
            key={venue.id}
            cover={{id: venue.id, subject: venue.subject, url: venue.cardImageUrl}}
            overline={SUBJECT_LABELS[venue.subject]}
            title={venue.name}
            subtitle={joinDetails(
              formatDistanceOrTown(venue),
              venue.admission === 'free' && 'Free',
            )}
            onPress={() => openVenue(venue)}
          />
        ))}
      </HorizontalList>
    </>
  );
});
