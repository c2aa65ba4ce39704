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
  const rows = [
    ['EditVenue', 'text-box-outline', 'Details', 'Description, admission, access'],
    ['EditHours', 'clock-outline', 'Opening hours', summarizeHours(venue, today)],
    ['ManagePhotos', 'image-multiple-outline', 'Photos', formatPhotoCount(venue.photos)],
    ['ManageFeatures', 'image-frame', 'Tours and exhibitions', summarizeFeatures(venue, today)],
    ['ManageEvents', 'calendar-blank-outline', 'Events', summarizeEvents(venue, today)],
    [
      'ManageOrganisers',
      'account-multiple-outline',
      'Organisers',
      formatCount(venue.organisers.length, 'organiser'),
    ],
  ] as const;
  return (
    <ListGroup>
      {rows.map(([route, icon, title, subtitle]) => (
        <ListRow
          key={route}
          icon={icon}
          title={title}
          subtitle={subtitle}
          onPress={() => navigation.navigate(route, {venueId: venue.id})}
        />
      ))}
    </ListGroup>
  );
}
