import {addEventListener, configure} from '@react-native-community/netinfo';

import {REQUEST_TIMEOUT_MS} from '../../api/httpClient';
import type {NetworkService} from '../network';

export function createDeviceNetwork(apiBaseUrl: string): NetworkService {
  // The default URL is Google's. `configure` removes every listener, so it precedes `subscribe`.
  configure({
    reachabilityUrl: `${apiBaseUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async response => response.ok,
    reachabilityRequestTimeout: REQUEST_TIMEOUT_MS,
    useNativeReachability: false,
  });
  return {
    subscribe(listener) {
      let wasConnected: boolean | undefined;
      return addEventListener(state => {
        // null means "not yet known", which must not show the offline banner.
        const isConnected = state.isConnected !== false && state.isInternetReachable !== false;
        // NetInfo also reports details such as signal strength, and each `true` refetches every query.
        if (isConnected !== wasConnected) {
          wasConnected = isConnected;
          listener(isConnected);
        }
      });
    },
  };
}
