import type {ReactElement} from 'react';

import {combineQueries} from '../../api/combineQueries';
import {FormLoader} from '../../components/form/FormLoader';
import {useVenueMessages} from '../../features/messages/messagesApi';
import {useVenue} from '../../features/venues/venuesApi';
import type {ScreenProps} from '../../navigation/routes';
import {MESSAGE_SCREEN_TITLE, MessageForm} from './MessageForm';

export function MessageScreen({route}: ScreenProps<'Message'>): ReactElement {
  const {venueId} = route.params;
  const venue = useVenue(venueId);
  const messages = useVenueMessages(venueId);
  const query = combineQueries(
    [messages, venue],
    venue.data && messages.data && {venue: venue.data, messages: messages.data},
  );
  return (
    <FormLoader key={venueId} title={MESSAGE_SCREEN_TITLE} query={query}>
      {data => <MessageForm venue={data.venue} messages={data.messages} />}
    </FormLoader>
  );
}
