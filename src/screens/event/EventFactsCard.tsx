import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {AppText} from '../../components/AppText';
import {ListGroup} from '../../components/ListGroup';
import {ListRow} from '../../components/ListRow';
import {Touchable} from '../../components/Touchable';
import {useDistanceLabel} from '../../features/area/useDistanceLabel';
import {addEventToCalendar} from '../../features/events/calendarEntry';
import type {EventPage} from '../../features/events/eventsApi';
import {findNextOccurrence, isScheduledOn} from '../../features/events/schedule';
import {formatDailySchedule, formatDateRange} from '../../features/events/scheduleLabels';
import {useSearchCriteria} from '../../features/search/useSearchCriteria';
import {useUkNow} from '../../features/time/useUkNow';
import {useAppNavigation} from '../../navigation/routes';
import {useAppDispatch} from '../../store/hooks';
import {SIZES, SPACING} from '../../theme/tokens';

/** When and where the event is held, and the posting venue of an event held elsewhere. */
export function EventFactsCard({event}: {event: EventPage}): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const now = useUkNow();
  const {visitDate} = useSearchCriteria();
  const distanceLabel = useDistanceLabel(event);
  const nextDate = event.status === 'cancelled' ? null : findNextOccurrence(event, now);
  const isAtVenue = event.venueId !== null;

  /** Prefers the day that the user is planning in Search. */
  function addToCalendar(firstDate: string): void {
    const runsOnVisitDate =
      visitDate !== null && visitDate > firstDate && isScheduledOn(event, visitDate);
    dispatch(addEventToCalendar(event, runsOnVisitDate ? visitDate : firstDate));
  }

  function openVenue(): void {
    const venueId = event.postedByVenueId;
    const {name, params} = navigation.getState().routes.at(-2) ?? {};
    // A venue and its events link to each other, which would grow the stack without limit.
    if (name === 'Venue' && params && 'venueId' in params && params.venueId === venueId) {
      navigation.goBack();
    } else {
      navigation.navigate('Venue', {venueId});
    }
  }

  return (
    <ListGroup>
      <ListRow
        icon="calendar-blank-outline"
        title={formatDateRange(event, now.date)}
        subtitle={formatDailySchedule(event)}
        trailing={
          nextDate !== null && (
            <Touchable
              aria-label="Add to calendar"
              onPress={() => addToCalendar(nextDate)}
              style={styles.addButton}>
              <AppText variant="label" color="accent">
                Add
              </AppText>
            </Touchable>
          )
        }
      />
      <ListRow
        icon={isAtVenue ? 'bank-outline' : 'map-marker-outline'}
        title={event.locationText}
        subtitle={distanceLabel && `${distanceLabel} away`}
        onPress={isAtVenue ? openVenue : undefined}
      />
      {!isAtVenue && event.postedByVenueName !== undefined && (
        <ListRow
          icon="bank-outline"
          title={event.postedByVenueName}
          subtitle="Posted this event"
          onPress={openVenue}
        />
      )}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  addButton: {
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
    marginVertical: -SPACING.xs,
  },
});
