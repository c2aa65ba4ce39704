import {memo, type ReactElement} from 'react';

import type {AccessibilityActionProps} from '../../components/Touchable';
import {removeItem} from '../../features/saves/saveActions';
import {getItemKey, type SavedItem} from '../../features/saves/savedItem';
import {useAppNavigation} from '../../navigation/routes';
import {useAppDispatch} from '../../store/hooks';
import {EventRow} from '../event/EventRow';
import {VenueListItem} from '../venue/VenueListItem';
import {HeartButton} from './HeartButton';
import {SavedAreaRow} from './SavedAreaRow';
import {SwipeToRemove} from './SwipeToRemove';

const ACCESSIBILITY_ACTIONS = [{name: 'remove', label: 'Remove'}];

export const SavedListItem = memo(function SavedListItem({item}: {item: SavedItem}): ReactElement {
  const dispatch = useAppDispatch();
  const removeRow = (): void => dispatch(removeItem(item));
  return (
    <SwipeToRemove itemKey={getItemKey(item)} onRemove={removeRow}>
      <SavedRow
        item={item}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={removeRow}
      />
    </SwipeToRemove>
  );
});

function SavedRow({
  item,
  ...accessibilityProps
}: AccessibilityActionProps & {item: SavedItem}): ReactElement {
  const navigation = useAppNavigation();
  switch (item.kind) {
    case 'venue':
      return <VenueListItem venue={item.value} {...accessibilityProps} />;
    case 'area':
      return <SavedAreaRow area={item.value} {...accessibilityProps} />;
    case 'event':
      return (
        <EventRow
          event={item.value}
          trailing={<HeartButton event={item.value} />}
          onPress={() => navigation.navigate('Event', {eventId: item.value.id})}
          {...accessibilityProps}
        />
      );
  }
}
