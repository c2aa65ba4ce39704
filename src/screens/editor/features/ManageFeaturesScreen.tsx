import type {ReactElement} from 'react';

import type {EditorFeature} from '../../../api/generated';
import {editorApi, useVenueEditor} from '../../../features/editor/editorApi';
import {describeFeature} from '../../../features/editor/itemLists';
import {FEATURE_KINDS} from '../../../features/events/featureLabels';
import {useUkNow} from '../../../features/time/useUkNow';
import type {ScreenProps} from '../../../navigation/routes';
import {ItemCard} from '../common/ItemCard';
import {ItemListScreen, type ItemMenu} from '../common/ItemListScreen';

export function ManageFeaturesScreen({
  navigation,
  route,
}: ScreenProps<'ManageFeatures'>): ReactElement {
  const {venueId} = route.params;
  const today = useUkNow().date;
  const [deleteFeature] = editorApi.useDeleteFeatureMutation();
  const openForm = (featureId?: string): void =>
    navigation.navigate('EditFeature', {venueId, featureId});

  function getMenu({id, kind, title}: EditorFeature): ItemMenu {
    return {
      title,
      actions: [
        {label: `Edit ${kind}`, icon: 'pencil-outline', onPress: () => openForm(id)},
        {
          label: `Remove ${kind}`,
          icon: 'trash-can-outline',
          confirmation: {
            title: `Remove this ${kind}?`,
            message: `“${title}” will be deleted from your page. This can’t be undone.`,
          },
          successMessage: `${FEATURE_KINDS[kind].label} removed`,
          onPress: () => deleteFeature({venueId, featureId: id}).unwrap(),
        },
      ],
    };
  }

  return (
    <ItemListScreen
      title="Tours and exhibitions"
      query={useVenueEditor(venueId)}
      listItems={({features}) => features}
      emptyState={{
        icon: 'image-frame',
        title: 'No tours or exhibitions',
        message: 'Tell visitors what they can see and do, all year or for a season.',
      }}
      addAction={{label: 'Add a tour or exhibition', onPress: openForm}}
      getMenu={getMenu}
      renderItem={(feature, menuButton) => (
        <ItemCard
          icon={FEATURE_KINDS[feature.kind].icon}
          tone={feature.visibility === 'hidden' ? 'warning' : 'accent'}
          title={feature.title}
          subtitle={describeFeature(feature, today)}
          menuButton={menuButton}
          onPress={() => openForm(feature.id)}
        />
      )}
    />
  );
}
