import type {ReactElement} from 'react';

import type {EditorVenue} from '../../api/generated';
import {ListGroup} from '../../components/ListGroup';
import {ListRow} from '../../components/ListRow';
import {formatCount} from '../../features/editor/labels';
import {formatPhotoCount} from '../../features/editor/photos';
import {
  summarizeEvents,
  summarizeFeatures,
  summarizeHours,
} from '../../features/editor/venueOverview';
import {useUkNow} from '../../features/time/useUkNow';
import {useAppNavigation} from '../../navigation/routes';

export function VenuePageRows({venue}: {venue: EditorVenue}): ReactElement {
  const navigation = useAppNavigation();
  const today = useUkNow().date;
  const params = {venueId: venue.id};
  return (
    <ListGroup>
      <ListRow
        icon="text-box-outline"
        title="Details"
        subtitle="Description, admission, access"
        onPress={() => navigation.navigate('EditVenue', params)}
      />
      <ListRow
        icon="clock-outline"
        title="Opening hours"
        subtitle={summarizeHours(venue, today)}
        onPress={() => navigation.navigate('EditHours', params)}
      />
      <ListRow
        icon="image-multiple-outline"
        title="Photos"
        subtitle={formatPhotoCount(venue.photos)}
        onPress={() => navigation.navigate('ManagePhotos', params)}
      />
      <ListRow
        icon="image-frame"
        title="Tours and exhibitions"
        subtitle={summarizeFeatures(venue, today)}
        onPress={() => navigation.navigate('ManageFeatures', params)}
      />
      <ListRow
        icon="calendar-blank-outline"
        title="Events"
        subtitle={summarizeEvents(venue, today)}
        onPress={() => navigation.navigate('ManageEvents', params)}
      />
      <ListRow
        icon="account-multiple-outline"
        title="Organisers"
        subtitle={formatCount(venue.organisers.length, 'organiser')}
        onPress={() => navigation.navigate('ManageOrganisers', params)}
      />
    </ListGroup>
  );
}
