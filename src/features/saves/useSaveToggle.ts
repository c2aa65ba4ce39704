import type {EventSummary, VenueSummary} from '../../api/generated';
import {useServices} from '../../services/ServicesProvider';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {removeItem, saveItem} from './saveActions';
import {getItemName, type Saveable} from './savedItem';
import {selectIsSaved} from './selectors';

export type HeartTarget = {venue: VenueSummary} | {event: EventSummary};

interface SaveToggle {
  name: string;
  isSaved: boolean;
  /** For a signed-out user, opens Sign in and saves afterwards. */
  toggleSave: () => void;
}

export function useSaveToggle(target: HeartTarget): SaveToggle {
  const dispatch = useAppDispatch();
  const {haptics} = useServices();
  // A distance applies only to the search that returned it.
  const saveable: Saveable =
    'venue' in target
      ? {kind: 'venue', value: {...target.venue, distanceMiles: null}}
      : {kind: 'event', value: target.event};
  const isSaved = useAppSelector(state => selectIsSaved(state, saveable));

  function toggleSave(): void {
    haptics.playImpact();
    dispatch(isSaved ? removeItem(saveable) : saveItem(saveable));
  }

  return {name: getItemName(saveable), isSaved, toggleSave};
}
