import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {z} from 'zod';

import type {PersistedSlice} from '../../store/persistence';

const MAX_HISTORY_LENGTH = 6;

const recentSearchSchema = z.discriminatedUnion('kind', [
  z.object({kind: z.literal('text'), label: z.string()}),
  z.object({kind: z.literal('place'), label: z.string(), lat: z.number(), lng: z.number()}),
  z.object({kind: z.literal('venue'), label: z.string(), venueId: z.string()}),
]);

export type RecentSearch = z.infer<typeof recentSearchSchema>;

export function getRecentSearchKey({kind, label}: RecentSearch): string {
  return `${kind}:${label.toLowerCase()}`;
}

const initialState: RecentSearch[] = [];

/** Newest first. */
export const recentSearchesSlice = createSlice({
  name: 'recentSearches',
  initialState,
  reducers: {
    addRecentSearch(searches, {payload: search}: PayloadAction<RecentSearch>) {
      const key = getRecentSearchKey(search);
      const otherSearches = searches.filter(other => getRecentSearchKey(other) !== key);
      return [search, ...otherSearches].slice(0, MAX_HISTORY_LENGTH);
    },
    clearRecentSearches: () => initialState,
  },
  selectors: {selectRecentSearches: searches => searches},
});

export const {addRecentSearch, clearRecentSearches} = recentSearchesSlice.actions;
export const {selectRecentSearches} = recentSearchesSlice.selectors;

export const persistedRecentSearches: PersistedSlice<RecentSearch[]> = {
  name: recentSearchesSlice.name,
  schema: z.array(recentSearchSchema),
  migrations: [],
};
