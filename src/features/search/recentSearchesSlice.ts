import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {z} from 'zod';

import type {PersistedSlice} from '../../store/persistence';
import {criteriaSchema, DEFAULT_FILTERS, type SearchCriteria} from './criteria';

const MAX_HISTORY_LENGTH = 6;

const recentSearchSchema = z.discriminatedUnion('kind', [
  z.object({kind: z.literal('text'), label: z.string()}),
  z.object({kind: z.literal('place'), label: z.string(), lat: z.number(), lng: z.number()}),
  z.object({kind: z.literal('venue'), label: z.string(), venueId: z.string()}),
]);
const stateSchema = z.object({criteria: criteriaSchema, history: z.array(recentSearchSchema)});

export type RecentSearch = z.infer<typeof recentSearchSchema>;
type RecentSearchesState = z.infer<typeof stateSchema>;

const initialState: RecentSearchesState = {
  criteria: {text: '', sort: 'distance', ...DEFAULT_FILTERS},
  history: [],
};

export function getRecentSearchKey({kind, label}: RecentSearch): string {
  return `${kind}:${label.toLowerCase()}`;
}

/** What Search keeps across a restart: the latest search's criteria, and the history before it. */
export const recentSearchesSlice = createSlice({
  name: 'recentSearches',
  initialState,
  reducers: {
    updateCriteria(state, {payload: changes}: PayloadAction<Partial<SearchCriteria>>) {
      Object.assign(state.criteria, changes);
    },
    addRecentSearch(state, {payload: search}: PayloadAction<RecentSearch>) {
      const key = getRecentSearchKey(search);
      const otherSearches = state.history.filter(other => getRecentSearchKey(other) !== key);
      state.history = [search, ...otherSearches].slice(0, MAX_HISTORY_LENGTH);
    },
    clearRecentSearches(state) {
      state.history = [];
    },
  },
  selectors: {
    selectCriteria: state => state.criteria,
    selectRecentSearches: state => state.history,
  },
});

export const {addRecentSearch, clearRecentSearches, updateCriteria} = recentSearchesSlice.actions;
export const {selectCriteria, selectRecentSearches} = recentSearchesSlice.selectors;

export const persistedRecentSearches: PersistedSlice<RecentSearchesState> = {
  name: recentSearchesSlice.name,
  schema: stateSchema,
  migrations: [],
};
