import type {ReactElement} from 'react';

import type {EditorEvent} from '../../../api/generated';
import {editorApi, useVenueEditor} from '../../../features/editor/editorApi';
import {sortEditorEvents} from '../../../features/editor/itemLists';
import {HIDDEN_LABEL} from '../../../features/editor/labels';
import {formatDailySchedule, formatDateRange} from '../../../features/events/scheduleLabels';
import {useUkNow} from '../../../features/time/useUkNow';
import {joinDetails} from '../../../features/venues/labels';
import type {ScreenProps} from '../../../navigation/routes';
import {EventRow} from '../../event/EventRow';
import {ItemListScreen, type ItemMenu} from '../common/ItemListScreen';

export function ManageEventsScreen({navigation, route}: ScreenProps<'ManageEvents'>): ReactElement {
  const {venueId} = route.params;
  const today = useUkNow().date;
  const [cancelEvent] = editorApi.useCancelEventMutation();
  const openForm = (eventId?: string, isDuplicate = false): void =>
    navigation.navigate('EditEvent', {venueId, eventId, isDuplicate});
  const isUpcoming = (event: EditorEvent): boolean =>
    event.status === 'scheduled' && event.endDate >= today;

  function getMenu(event: EditorEvent): ItemMenu {
    const {id: eventId, title} = event;
    const isPublic = event.visibility === 'active' && event.endDate >= today;
    return {
      title,
      actions: [
        {label: 'Edit event', icon: 'pencil-outline', onPress: () => openForm(eventId)},
        {label: 'Duplicate', icon: 'content-copy', onPress: () => openForm(eventId, true)},
        isPublic && {
          label: 'View event page',
          icon: 'eye-outline',
          onPress: () => navigation.push('Event', {eventId}),
        },
        isUpcoming(event) && {
          label: 'Cancel event',
          icon: 'calendar-remove-outline',
          confirmation: {
            title: 'Cancel this event?',
            message: `“${title}” will be marked Cancelled until its end date, and we’ll tell everyone who saved it. This can’t be undone.`,
          },
          successMessage: 'Event cancelled',
          onPress: () => cancelEvent({eventId}).unwrap(),
        },
      ],
    };
  }

  return (
    <ItemListScreen
      title="Events"
      query={useVenueEditor(venueId)}
      listItems={({events}) => sortEditorEvents(events, today)}
      emptyState={{
        icon: 'calendar-plus-outline',
        title: 'No events yet',
        message:
          'Publish a talk, a workshop or a family day. Your followers and people nearby will hear about it.',
      }}
      addAction={{label: 'New event', onPress: openForm}}
      getMenu={getMenu}
      renderItem={(event, menuButton) => (
        <EventRow
          event={event}
          overline={
            event.visibility === 'hidden' ? {text: HIDDEN_LABEL, tone: 'warning'} : undefined
          }
          details={joinDetails(
            isUpcoming(event) ? formatDailySchedule(event) : formatDateRange(event, today),
            event.venueId === null && event.locationText,
          )}
          trailing={menuButton}
          onPress={() => openForm(event.id)}
        />
      )}
    />
  );
}
