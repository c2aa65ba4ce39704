import {createSlice, original, type PayloadAction} from '@reduxjs/toolkit';
import {z} from 'zod';

import type {PersistedSlice} from '../../store/persistence';
import {isSessionEnd} from '../session/sessionSlice';
import {applyChanges, type SavedItem, savedItemSchema} from './savedItem';
import {confirmChange} from './saveQueueSlice';

const stateSchema = z.object({items: z.array(savedItemSchema), isLoaded: z.boolean()});

type ConfirmedSavesState = z.infer<typeof stateSchema>;

const initialState: ConfirmedSavesState = {items: [], isLoaded: false};

/** What the server is known to hold for the current user. */
export const confirmedSavesSlice = createSlice({
  name: 'confirmedSaves',
  initialState,
  reducers: {
    setConfirmedSaves: (_state, {payload: items}: PayloadAction<SavedItem[]>) => ({
      items,
      isLoaded: true,
    }),
    clearConfirmedSaves: () => initialState,
  },
  extraReducers: builder =>
    builder
      .addCase(confirmChange, (state, {payload: change}) => {
        // Reading the draft would create a proxy for every item.
        state.items = applyChanges((original(state) ?? state).items, [change]);
      })
      .addMatcher(isSessionEnd, () => initialState),
});

export const {clearConfirmedSaves, setConfirmedSaves} = confirmedSavesSlice.actions;

export const persistedConfirmedSaves: PersistedSlice<ConfirmedSavesState> = {
  name: confirmedSavesSlice.name,
  schema: stateSchema,
  migrations: [],
};
