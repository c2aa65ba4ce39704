import {createAction, createSlice, isAnyOf, type PayloadAction} from '@reduxjs/toolkit';
import {z} from 'zod';

import type {PersistedSlice} from '../../store/persistence';
import {getItemKey, type SaveChange, savedItemSchema} from './savedItem';

export interface QueuedChange extends SaveChange {
  id: string;
  userId: string;
}

/** Names no user, so that it can wait for a sign-in. `startSaveSync` queues it for its user. */
export const requestSaveChange = createAction<SaveChange>('saveQueue/requestSaveChange');
export const confirmChange = createAction<QueuedChange>('saveQueue/confirmChange');
export const rejectChange = createAction<QueuedChange>('saveQueue/rejectChange');

const initialState: QueuedChange[] = [];

/** The changes that the server has not answered, oldest first, with one for each user and item. */
export const saveQueueSlice = createSlice({
  name: 'saveQueue',
  initialState,
  reducers: {
    enqueueChange(queue, {payload: change}: PayloadAction<QueuedChange>) {
      const itemKey = getItemKey(change.item);
      const otherChanges = queue.filter(
        ({userId, item}) => userId !== change.userId || getItemKey(item) !== itemKey,
      );
      return [...otherChanges, change];
    },
    discardUserChanges: (queue, {payload: userId}: PayloadAction<string>) =>
      queue.filter(change => change.userId !== userId),
  },
  extraReducers: builder =>
    builder.addMatcher(isAnyOf(confirmChange, rejectChange), (queue, {payload}) =>
      queue.filter(change => change.id !== payload.id),
    ),
});

export const {discardUserChanges, enqueueChange} = saveQueueSlice.actions;

export const persistedSaveQueue: PersistedSlice<QueuedChange[]> = {
  name: saveQueueSlice.name,
  schema: z.array(
    z.object({id: z.string(), userId: z.string(), item: savedItemSchema, isSaved: z.boolean()}),
  ),
  migrations: [],
};
