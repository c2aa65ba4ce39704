import {setupListeners} from '@reduxjs/toolkit/query';
import {AppState} from 'react-native';

import type {AppThunk, RootState} from '../../store/types';

/** Reports connectivity and foreground changes to RTK Query. Returns the unsubscribe function. */
export function watchDeviceState(): AppThunk<() => void> {
  return (dispatch, _getState, {network}) =>
    setupListeners(dispatch, (_dispatch, {onFocus, onFocusLost, onOnline, onOffline}) => {
      const appStateSubscription = AppState.addEventListener('change', appState =>
        dispatch(appState === 'active' ? onFocus() : onFocusLost()),
      );
      const unsubscribeFromNetwork = network.subscribe(isConnected =>
        dispatch(isConnected ? onOnline() : onOffline()),
      );
      return () => {
        appStateSubscription.remove();
        unsubscribeFromNetwork();
      };
    });
}

export function selectIsConnected(state: RootState): boolean {
  return state.api.config.online;
}
