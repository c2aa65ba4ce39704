import type {ReactElement} from 'react';
import {View} from 'react-native';

import type {VenueSummary} from '../../api/generated';
import {ErrorState} from '../../components/ErrorState';
import {getRadioRowProps} from '../../components/form/radioRowProps';
import {ListGroup} from '../../components/ListGroup';
import {ListRow} from '../../components/ListRow';
import {Skeleton, SkeletonRows} from '../../components/Skeleton';
import {formatDistanceMiles, getDistanceMiles} from '../../features/area/distance';
import {useDuplicateCandidates} from '../../features/corrections/useDuplicateCandidates';
import {joinDetails} from '../../features/venues/labels';
import {CompactVenueRow} from '../venue/CompactVenueRow';

interface DuplicateCandidatesProps {
  venue: VenueSummary;
  searchText: string;
  selectedId: string;
  onSelect: (venueId: string) => void;
}

/** Renders its own states, because `QueryView` cannot be nested in a form's scroll view. */
export function DuplicateCandidates({
  venue,
  searchText,
  selectedId,
  onSelect,
}: DuplicateCandidatesProps): ReactElement {
  const {data: candidates, error, refetch} = useDuplicateCandidates(venue, searchText);
  if (candidates === undefined) {
    return error ? (
      <ErrorState error={error} onRetry={refetch} />
    ) : (
      <Skeleton>
        <SkeletonRows count={3} />
      </Skeleton>
    );
  }
  if (candidates.length === 0) {
    return (
      <ListGroup>
        <ListRow
          icon="magnify"
          tone="neutral"
          title="No other venues found"
          subtitle="Search for one word of its name"
        />
      </ListGroup>
    );
  }
  return (
    <View role="radiogroup" aria-label="The other listing">
      <ListGroup>
        {candidates.map(candidate => (
          <CompactVenueRow
            key={candidate.id}
            {...getRadioRowProps(candidate.id === selectedId)}
            venue={candidate}
            subtitle={joinDetails(
              candidate.town,
              `${formatDistanceMiles(getDistanceMiles(venue, candidate))} apart`,
            )}
            onPress={() => onSelect(candidate.id)}
          />
        ))}
      </ListGroup>
    </View>
  );
}
