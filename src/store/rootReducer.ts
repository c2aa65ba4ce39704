import {combineSlices} from '@reduxjs/toolkit';

import {baseApi} from '../api/baseApi';
import {areaSlice, persistedArea} from '../features/area/areaSlice';
import {persistedReadMarks, readMarksSlice} from '../features/feed/readMarksSlice';
import {cacheIndexSlice, persistedCacheIndex} from '../features/offline/cacheIndexSlice';
import {pushBannerSlice} from '../features/push/pushBannerSlice';
import {confirmedSavesSlice, persistedConfirmedSaves} from '../features/saves/confirmedSavesSlice';
import {persistedSaveQueue, saveQueueSlice} from '../features/saves/saveQueueSlice';
import {saveSyncSlice} from '../features/saves/saveSyncSlice';
import {criteriaSlice, persistedCriteria} from '../features/search/criteriaSlice';
import {persistedRecentSearches, recentSearchesSlice} from '../features/search/recentSearchesSlice';
import {searchViewSlice} from '../features/search/searchViewSlice';
import {persistedSession, sessionSlice} from '../features/session/sessionSlice';
import {signInPromptSlice} from '../features/session/signInPromptSlice';
import {toastSlice} from '../features/toasts/toastSlice';
import {openedVenueSlice} from '../features/venues/openedVenueSlice';
import {persistedViewedVenues, viewedVenuesSlice} from '../features/venues/viewedVenuesSlice';
import type {PersistedSlice} from './persistence';

export const rootReducer = combineSlices(
  areaSlice,
  baseApi,
  cacheIndexSlice,
  confirmedSavesSlice,
  criteriaSlice,
  openedVenueSlice,
  pushBannerSlice,
  readMarksSlice,
  recentSearchesSlice,
  saveQueueSlice,
  saveSyncSlice,
  searchViewSlice,
  sessionSlice,
  signInPromptSlice,
  toastSlice,
  viewedVenuesSlice,
);

export const PERSISTED_SLICES: readonly PersistedSlice[] = [
  persistedArea,
  persistedCacheIndex,
  persistedConfirmedSaves,
  persistedCriteria,
  persistedReadMarks,
  persistedRecentSearches,
  persistedSaveQueue,
  persistedSession,
  persistedViewedVenues,
];
