import {createSelector, createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {z} from 'zod';

import type {PersistedSlice} from '../../store/persistence';
import type {RootState} from '../../store/types';
import {discardUserChanges} from '../saves/saveQueueSlice';
import {selectCurrentUserId} from '../session/sessionSlice';

type ItemIdsByUserId = Record<string, string[]>;
type ReadMarksAction = PayloadAction<{userId: string; ids: string[]}>;

const initialState: ItemIdsByUserId = {};

/** The read marks that the server has not answered. */
export const readMarksSlice = createSlice({
  name: 'readMarks',
  initialState,
  reducers: {
    addReadMarks(state, {payload: {userId, ids}}: ReadMarksAction) {
      state[userId] = [...new Set([...(state[userId] ?? []), ...ids])];
    },
    removeReadMarks(state, {payload: {userId, ids}}: ReadMarksAction) {
      state[userId] &&= state[userId].filter(id => !ids.includes(id));
    },
  },
  extraReducers: builder =>
    builder.addCase(discardUserChanges, (state, {payload: userId}) => {
      delete state[userId];
    }),
});

export const {addReadMarks, removeReadMarks} = readMarksSlice.actions;

export const selectPendingReadIds = createSelector(
  [(state: RootState) => state.readMarks, selectCurrentUserId],
  (idsByUserId, userId) => new Set(userId === null ? [] : idsByUserId[userId]),
);

export const persistedReadMarks: PersistedSlice<ItemIdsByUserId> = {
  name: readMarksSlice.name,
  schema: z.record(z.string(), z.array(z.string())),
  migrations: [],
};
