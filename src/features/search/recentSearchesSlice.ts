import {createSlice} from '@reduxjs/toolkit';
import {z} from 'zod';

import type {PersistedSlice} from '../../store/persistence';

const initialState: string[] = [];

export const recentSearchesSlice = createSlice({
  name: 'recentSearches',
  initialState,
  reducers: {},
});

export const persistedRecentSearches: PersistedSlice<string[]> = {
  name: recentSearchesSlice.name,
  schema: z.array(z.string()),
  migrations: [],
};
