import {combineSlices} from '@reduxjs/toolkit';

import {baseApi} from '../api/baseApi';
import {areaSlice, persistedArea} from '../features/area/areaSlice';
import {cacheIndexSlice, persistedCacheIndex} from '../features/offline/cacheIndexSlice';
import {persistedRecentSearches, recentSearchesSlice} from '../features/search/recentSearchesSlice';
import {searchSlice} from '../features/search/searchSlice';
import {toastSlice} from '../features/toasts/toastSlice';
import {persistedViewedVenues, viewedVenuesSlice} from '../features/venues/viewedVenuesSlice';
import type {PersistedSlice} from './persistence';

export const rootReducer = combineSlices(
  areaSlice,
  baseApi,
  cacheIndexSlice,
  recentSearchesSlice,
  searchSlice,
  toastSlice,
  viewedVenuesSlice,
);

export const PERSISTED_SLICES: readonly PersistedSlice[] = [
  persistedArea,
  persistedCacheIndex,
  persistedRecentSearches,
  persistedViewedVenues,
];
