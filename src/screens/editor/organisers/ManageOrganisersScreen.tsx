import type {ReactElement} from 'react';

import {editorApi, useVenueEditor} from '../../../features/editor/editorApi';
import {countOrganiserEvents} from '../../../features/editor/itemLists';
import {formatCount} from '../../../features/editor/labels';
import {useUkNow} from '../../../features/time/useUkNow';
import type {ScreenProps} from '../../../navigation/routes';
import {useServices} from '../../../services/ServicesProvider';
import {ItemCard} from '../common/ItemCard';
import {ItemListScreen} from '../common/ItemListScreen';

export function ManageOrganisersScreen({
  navigation,
  route,
}: ScreenProps<'ManageOrganisers'>): ReactElement {
  const {venueId} = route.params;
  const {generateUuid} = useServices();
  const today = useUkNow().date;
  const [deleteOrganiser] = editorApi.useDeleteOrganiserMutation();
  const openForm = (organiserId: string, isNew = false): void =>
    navigation.navigate('EditOrganiser', {venueId, organiserId, isNew});
  return (
    <ItemListScreen
      title="Organisers"
      query={useVenueEditor(venueId)}
      listItems={venue => countOrganiserEvents(venue, today)}
      emptyState={{
        icon: 'account-multiple-outline',
        title: 'No organisers yet',
        message:
          'Your venue is named as the organiser of its events. Add any friends’ group or partner that runs its own.',
      }}
      addAction={{label: 'Add an organiser', onPress: () => openForm(generateUuid(), true)}}
      getMenu={({id, name}) => ({
        title: name,
        actions: [
          {label: 'Edit organiser', icon: 'pencil-outline', onPress: () => openForm(id)},
          {
            label: 'Remove organiser',
            icon: 'trash-can-outline',
            confirmation: {
              title: 'Remove this organiser?',
              message: `${name} will no longer be offered for new events.`,
            },
            successMessage: 'Organiser removed',
            onPress: () => deleteOrganiser({venueId, organiserId: id}).unwrap(),
          },
        ],
      })}
      renderItem={({id, name, eventCount}, menuButton) => (
        <ItemCard
          icon="account-multiple-outline"
          title={name}
          subtitle={formatCount(eventCount, 'current event')}
          menuButton={menuButton}
          onPress={() => openForm(id)}
        />
      )}
    />
  );
}
