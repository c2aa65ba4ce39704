import {createSelector} from '@reduxjs/toolkit';

import type {RootState} from '../../store/types';
import {selectCurrentUserId} from '../session/sessionSlice';
import {applyChanges, getItemKey, type Saveable} from './savedItem';

export const selectQueuedChanges = createSelector(
  [(state: RootState) => state.saveQueue, selectCurrentUserId],
  (queue, userId) => queue.filter(change => change.userId === userId),
);

/** Includes the queued changes, so that removing one from the queue rolls it back. */
export const selectSavedItems = createSelector(
  [(state: RootState) => state.confirmedSaves.items, selectQueuedChanges],
  applyChanges,
);

export const selectSavedAreas = createSelector([selectSavedItems], items =>
  items.flatMap(item => (item.kind === 'area' ? [item.value] : [])),
);

export const selectSavedVenueIds = createSelector([selectSavedItems], items =>
  items.flatMap(item => (item.kind === 'venue' ? [item.value.id] : [])),
);

export const selectSavedItemsByKey = createSelector(
  [selectSavedItems],
  items => new Map(items.map(item => [getItemKey(item), item])),
);

export function selectIsSaved(state: RootState, saveable: Saveable): boolean {
  return selectSavedItemsByKey(state).has(getItemKey(saveable));
}
