import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {HoursDetails, HoursSource, VenueResponse} from '../../api/generated';
import {AppText} from '../../components/AppText';
import {ICON_TILE_SIZE} from '../../components/IconTile';
import {formatDayHours, getListedWeek, listCoveredDates} from '../../features/hours/weekHours';
import {preventLineBreaks} from '../../features/text/lineBreaks';
import {formatDate} from '../../features/time/formatters';
import {getUkDateTime} from '../../features/time/ukTime';
import {selectOpenedVenue} from '../../features/venues/openedVenueSlice';
import {useAppSelector} from '../../store/hooks';
import {SPACING} from '../../theme/tokens';
import {useIsCompactLayout} from '../../theme/useIsCompactLayout';

const SOURCE_LABELS: Record<HoursSource, string> = {
  owner: 'the venue',
  moderator: 'Portico',
  openStreetMap: 'OpenStreetMap',
};

const TODAY_TEXT = {variant: 'label', color: 'text'} as const;
const OTHER_DAY_TEXT = {variant: 'body', color: 'neutral'} as const;

function formatProvenance({source, updatedAt}: HoursDetails): string {
  const {date} = getUkDateTime(Date.parse(updatedAt));
  const updateLabel = preventLineBreaks(`updated ${formatDate(date, 'd MMM yyyy')}`);
  return `From ${SOURCE_LABELS[source]} · ${updateLabel}`;
}

export function WeekTable({venue, today}: {venue: VenueResponse; today: string}): ReactElement {
  const isIndented = !useIsCompactLayout();
  const searchResult = useAppSelector(state => selectOpenedVenue(state, venue.id));
  const week = getListedWeek(venue, searchResult);
  const dates = listCoveredDates(week).filter(date => date >= today);
  const datePattern = week.intervalsStartDate > today ? 'EEE d MMM' : 'EEEE';
  return (
    <View style={[styles.table, isIndented && styles.indent]}>
      {dates.map(date => {
        const textProps = date === today ? TODAY_TEXT : OTHER_DAY_TEXT;
        return (
          <View key={date} accessible style={styles.day}>
            <AppText {...textProps}>
              {date === today ? 'Today' : formatDate(date, datePattern)}
            </AppText>
            <AppText {...textProps} style={styles.hours}>
              {formatDayHours(week, date).join('\n')}
            </AppText>
          </View>
        );
      })}
      {venue.hoursDetails && (
        <View style={styles.footer}>
          {venue.hoursDetails.note !== null && (
            <AppText variant="secondary">{venue.hoursDetails.note}</AppText>
          )}
          <AppText variant="secondary" color="neutral">
            {formatProvenance(venue.hoursDetails)}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  table: {
    gap: SPACING.xxs,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.lg,
  },
  indent: {marginLeft: ICON_TILE_SIZE + SPACING.md},
  day: {flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm},
  hours: {flexGrow: 1, textAlign: 'right'},
  footer: {gap: SPACING.xs, marginTop: SPACING.sm},
});
