import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {z} from 'zod';

import type {PersistedSlice} from '../../store/persistence';
import {isSessionEnd} from '../session/sessionSlice';

const MAX_ENTRY_COUNT = 150;
// AsyncStorage on Android holds 6 MB in all, and reads 2 MB at a time. Saves take up to 2 MB.
const MAX_TOTAL_LENGTH = 3_500_000;
export const MAX_ENTRY_LENGTH = 1_800_000;

const entrySchema = z.object({key: z.string(), length: z.number(), userId: z.string().nullable()});

type CacheEntry = z.infer<typeof entrySchema>;

/** Keeps the newest entries that fit the limits. A user's own data outranks public pages. */
function evictEntries(entries: CacheEntry[]): CacheEntry[] {
  const privateEntries = entries.filter(entry => entry.userId !== null);
  const publicEntries = entries.filter(entry => entry.userId === null);
  let totalLength = 0;
  return [...privateEntries, ...publicEntries].slice(0, MAX_ENTRY_COUNT).filter(entry => {
    totalLength += entry.length;
    return totalLength <= MAX_TOTAL_LENGTH;
  });
}

const initialState: CacheEntry[] = [];

/** Lists the responses in storage, newest first. The responses themselves are read on demand. */
export const cacheIndexSlice = createSlice({
  name: 'cacheIndex',
  initialState,
  reducers: {
    addCacheEntry: (entries, {payload: entry}: PayloadAction<CacheEntry>) =>
      evictEntries([entry, ...entries.filter(({key}) => key !== entry.key)]),
    removeCacheEntry: (entries, {payload: key}: PayloadAction<string>) =>
      entries.filter(entry => entry.key !== key),
    clearCacheEntries: () => initialState,
  },
  extraReducers: builder =>
    builder.addMatcher(isSessionEnd, entries => entries.filter(entry => entry.userId === null)),
});

export const {addCacheEntry, clearCacheEntries, removeCacheEntry} = cacheIndexSlice.actions;

export const persistedCacheIndex: PersistedSlice<CacheEntry[]> = {
  name: cacheIndexSlice.name,
  schema: z.array(entrySchema),
  migrations: [],
};
