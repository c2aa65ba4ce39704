import type {ReactElement} from 'react';

import {Button} from '../../components/Button';
import {useOwnedVenues} from '../../features/editor/editorApi';
import {getOpenStatus} from '../../features/hours/openStatus';
import {useUkNow} from '../../features/time/useUkNow';
import type {ScreenProps} from '../../navigation/routes';
import {VenueRow} from '../venue/VenueRow';
import {ItemListScreen} from './common/ItemListScreen';

export function MyVenuesScreen({navigation}: ScreenProps<'MyVenues'>): ReactElement {
  const now = useUkNow();
  return (
    <ItemListScreen
      title="My venues"
      query={useOwnedVenues()}
      listItems={({items}) => items}
      emptyState={{
        icon: 'bank-outline',
        title: 'No venues yet',
        message:
          'Find your venue and tap “Own this venue?” on its page. Once we’ve approved your claim, you can manage it here.',
        children: (
          <Button
            label="Find your venue"
            icon="magnify"
            onPress={() => navigation.popTo('Tabs', {screen: 'Search'})}
          />
        ),
      }}
      renderItem={venue => (
        <VenueRow
          venue={venue}
          status={getOpenStatus(venue, now)}
          onPress={() => navigation.navigate('ManageVenue', {venueId: venue.id})}
        />
      )}
    />
  );
}
