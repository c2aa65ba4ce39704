import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {Subject, VenueSummary} from '../../../api/generated';
import {CoverArt} from '../../../components/CoverArt';
import {ICON_TILE_SIZE} from '../../../components/IconTile';
import {ListGroup} from '../../../components/ListGroup';
import {ListRow} from '../../../components/ListRow';
import {SeparatorLabel} from '../../../components/SeparatorLabel';
import type {Suggestions} from '../../../features/search/useSuggestions';
import {getKindLabel, joinDetails, SUBJECT_LABELS} from '../../../features/venues/labels';
import {RADII} from '../../../theme/tokens';
import {OutsideUkNotice} from '../../area/OutsideUkNotice';
import {PlaceList} from '../../area/PlaceList';
import {useSearchActions} from '../useSearchActions';

function SmallCover({subject, id}: {subject: Subject; id: string}): ReactElement {
  return (
    <View style={styles.cover}>
      <CoverArt subject={subject} id={id} height={ICON_TILE_SIZE} />
    </View>
  );
}

/** What the text most probably stands for. It goes above the results. */
export function BestSuggestions({suggestions}: {suggestions: Suggestions}): ReactElement {
  const {choosePlace, chooseFilters} = useSearchActions();
  const {filter} = suggestions;
  return (
    <>
      {suggestions.isOutsideUk && <OutsideUkNotice />}
      {filter && (
        <>
          <SeparatorLabel label="Filters" />
          <ListGroup>
            <ListRow
              icon="tune-variant"
              title={filter.label}
              subtitle="Apply this filter"
              onPress={() => chooseFilters(filter.criteria)}
            />
          </ListGroup>
        </>
      )}
      <PlaceList title="Places" places={suggestions.namedPlaces} onSelect={choosePlace} />
      {suggestions.subjects.length > 0 && (
        <>
          <SeparatorLabel label="Subjects" />
          <ListGroup>
            {suggestions.subjects.map(subject => (
              <ListRow
                key={subject}
                leading={<SmallCover subject={subject} id={subject} />}
                title={SUBJECT_LABELS[subject]}
                subtitle="Browse this subject"
                onPress={() => chooseFilters({subjects: [subject]})}
              />
            ))}
          </ListGroup>
        </>
      )}
    </>
  );
}

interface OtherSuggestionsProps {
  suggestions: Suggestions;
  listedVenues: readonly VenueSummary[];
}

/** The less probable places, and the venues that the results lack. They go below the results. */
export function OtherSuggestions({suggestions, listedVenues}: OtherSuggestionsProps): ReactElement {
  const {choosePlace, openVenue} = useSearchActions();
  const venues = suggestions.venues.filter(({id}) => !listedVenues.some(venue => venue.id === id));
  return (
    <>
      <PlaceList title="Places" places={suggestions.otherPlaces} onSelect={choosePlace} />
      {venues.length > 0 && (
        <>
          <SeparatorLabel label="Across the UK" />
          <ListGroup>
            {venues.map(venue => (
              <ListRow
                key={venue.id}
                leading={<SmallCover subject={venue.subject} id={venue.id} />}
                title={venue.name}
                subtitle={joinDetails(getKindLabel(venue), venue.town)}
                onPress={() => openVenue(venue)}
              />
            ))}
          </ListGroup>
        </>
      )}
      <PlaceList title="Search around" places={suggestions.venueLandmarks} onSelect={choosePlace} />
    </>
  );
}

const styles = StyleSheet.create({
  cover: {width: ICON_TILE_SIZE, overflow: 'hidden', borderRadius: RADII.badge},
});
