import type {ReactElement} from 'react';

import {Button} from '../../components/Button';
import {useOwnedVenues} from '../../features/editor/editorApi';
import {getOpenStatus} from '../../features/hours/openStatus';
import {selectCurrentUser} from '../../features/session/sessionSlice';
import {useUkNow} from '../../features/time/useUkNow';
import type {ScreenProps} from '../../navigation/routes';
import {useAppSelector} from '../../store/hooks';
import {VenueRow} from '../venue/VenueRow';
import {ItemListScreen} from './common/ItemListScreen';

export function MyVenuesScreen({navigation}: ScreenProps<'MyVenues'>): ReactElement {
  const now = useUkNow();
  // `ownedVenueIds` includes hidden venues, and the list does not.
  const ownsVenue = Boolean(useAppSelector(selectCurrentUser)?.ownedVenueIds.length);
  const hiddenVenueState = {
    icon: 'eye-off-outline',
    title: 'Your venue is hidden',
    message: 'Visitors can’t see its page, and it can’t be edited. If that’s a mistake, tell us.',
    children: <Button label="Send feedback" onPress={() => navigation.navigate('Feedback')} />,
  } as const;
  const noVenueState = {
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
  } as const;

  return (
    <ItemListScreen
      title="My venues"
      query={useOwnedVenues()}
      listItems={({items}) => items}
      emptyState={ownsVenue ? hiddenVenueState : noVenueState}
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
