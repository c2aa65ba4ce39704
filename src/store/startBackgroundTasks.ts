import {AppState} from 'react-native';

import {refreshDeviceArea} from '../features/area/locateDevice';
import {removeOrphanedResponses} from '../features/offline/responseCache';
import {watchDeviceState} from '../features/offline/watchDeviceState';
import {resetExpiredCriteria} from '../features/search/criteriaSlice';
import {watchPendingRevocations} from '../features/session/sessionRevocation';
import type {AppThunk} from './types';
import {runUserServices} from './userServices';

function refreshStaleState(): AppThunk {
  return dispatch => {
    dispatch(refreshDeviceArea());
    dispatch(resetExpiredCriteria(Date.now()));
  };
}

/** Starts what runs for as long as the app does. Returns the function that stops it. */
export function startBackgroundTasks(): AppThunk<() => void> {
  return dispatch => {
    dispatch(removeOrphanedResponses());
    dispatch(refreshStaleState());
    // Precedes `watchDeviceState`, whose first report of a connection starts the revocations.
    const stopWatchingRevocations = dispatch(watchPendingRevocations());
    const stopWatchingDeviceState = dispatch(watchDeviceState());
    const stopUserServices = dispatch(runUserServices());
    const appStateSubscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        dispatch(refreshStaleState());
      }
    });
    return () => {
      stopUserServices();
      stopWatchingDeviceState();
      stopWatchingRevocations();
      appStateSubscription.remove();
    };
  };
}
