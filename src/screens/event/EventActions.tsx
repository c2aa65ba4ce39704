import type {ReactElement} from 'react';

import {BottomBar} from '../../components/BottomBar';
import {Button} from '../../components/Button';
import type {EventPage} from '../../features/events/eventsApi';
import {findNextOccurrence} from '../../features/events/schedule';
import {openDirections, openExternalUrl} from '../../features/links/externalLinks';
import {useSaveToggle} from '../../features/saves/useSaveToggle';
import {useUkNow} from '../../features/time/useUkNow';
import {useAppDispatch} from '../../store/hooks';

export function EventActions({event}: {event: EventPage}): ReactElement {
  const dispatch = useAppDispatch();
  const now = useUkNow();
  const {isSaved, toggleSave} = useSaveToggle({event});
  const {bookingUrl} = event;
  const isBookable = event.status === 'scheduled' && findNextOccurrence(event, now) !== null;
  return (
    <BottomBar>
      <Button
        label={isSaved ? 'Saved' : 'Save'}
        icon={isSaved ? 'heart' : 'heart-outline'}
        variant="secondary"
        onPress={toggleSave}
      />
      {bookingUrl && isBookable ? (
        <Button
          label="Book"
          icon="ticket-outline"
          onPress={() => dispatch(openExternalUrl(bookingUrl))}
        />
      ) : (
        <Button
          label="Directions"
          icon="directions"
          variant={isBookable ? 'primary' : 'secondary'}
          onPress={() => dispatch(openDirections({...event, name: event.locationText}))}
        />
      )}
    </BottomBar>
  );
}
