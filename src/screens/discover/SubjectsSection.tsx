import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {Subject, VenueSummary} from '../../api/generated';
import {HorizontalList} from '../../components/HorizontalList';
import {SectionHeader} from '../../components/SectionHeader';
import {SubjectTile} from '../../components/SubjectTile';
import {browseVenues} from '../../features/search/searchActions';
import {countSubjects} from '../../features/search/subjects';
import {SUBJECT_LABELS} from '../../features/venues/labels';
import {useAppNavigation} from '../../navigation/routes';
import {useAppDispatch} from '../../store/hooks';
import {SPACING} from '../../theme/tokens';

/** Fewer venues are quicker to read in the list than to filter. */
const MIN_VENUE_COUNT = 6;
const MIN_SUBJECT_COUNT = 2;
const MAX_SINGLE_ROW_LENGTH = 5;

export const SubjectsSection = memo(function SubjectsSection({
  venues,
}: {
  venues: readonly VenueSummary[];
}): ReactElement | null {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const subjectCounts = countSubjects(venues);
  if (venues.length < MIN_VENUE_COUNT || subjectCounts.length < MIN_SUBJECT_COUNT) {
    return null;
  }
  const rowCount = subjectCounts.length > MAX_SINGLE_ROW_LENGTH ? 2 : 1;
  const rows = Array.from({length: rowCount}, (_, rowIndex) =>
    subjectCounts.filter((_count, index) => index % rowCount === rowIndex),
  );

  function openSubject(subject: Subject): void {
    dispatch(browseVenues([subject]));
    navigation.navigate('Tabs', {screen: 'Search'});
  }

  return (
    <>
      <SectionHeader title="Browse by subject" />
      <HorizontalList>
        <View style={styles.rows}>
          {rows.map((row, rowIndex) => (
            <View key={rowIndex} style={styles.row}>
              {row.map(({subject, venueCount}) => (
                <SubjectTile
                  key={subject}
                  subject={subject}
                  title={SUBJECT_LABELS[subject]}
                  subtitle={venueCount === 1 ? '1 venue' : `${venueCount} venues`}
                  onPress={() => openSubject(subject)}
                />
              ))}
            </View>
          ))}
        </View>
      </HorizontalList>
    </>
  );
});

const styles = StyleSheet.create({
  rows: {gap: SPACING.sm},
  row: {flexDirection: 'row', gap: SPACING.sm},
});
