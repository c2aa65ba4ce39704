import {randomUUID} from 'expo-crypto';
import {Platform} from 'react-native';

import {createHttpClient} from '../../api/httpClient';
import type {Services} from '../services';
import {readBuildSettings} from './buildSettings';
import {AndroidDateTimePicker} from './dateTimePicker/AndroidDateTimePicker';
import {IosDateTimePicker} from './dateTimePicker/IosDateTimePicker';
import {deviceCalendar} from './deviceCalendar';
import {createDeviceCrashReporter} from './deviceCrashReporter';
import {deviceHaptics} from './deviceHaptics';
import {deviceLinks} from './deviceLinks';
import {deviceLocation} from './deviceLocation';
import {createDeviceNetwork} from './deviceNetwork';
import {devicePhotoPicker} from './devicePhotoPicker';
import {createDeviceStorage} from './deviceStorage';
import {createDeviceTokenStore} from './deviceTokenStore';
import {createLivePushService} from './livePushService';
import {GoogleMapView} from './map/GoogleMapView';
import {UnavailableMapView} from './map/UnavailableMapView';
import {createWebSocketConnection} from './webSocketConnection';

/** Configures the native modules. Call it once, before the first render. */
export function createDeviceServices(): Services {
  const {apiBaseUrl, hasMapsKey, sentryDsn} = readBuildSettings();
  const liveConnection = createWebSocketConnection(apiBaseUrl);
  return {
    calendar: deviceCalendar,
    crashReporter: createDeviceCrashReporter(sentryDsn),
    haptics: deviceHaptics,
    httpClient: createHttpClient(apiBaseUrl),
    links: deviceLinks,
    liveConnection,
    location: deviceLocation,
    network: createDeviceNetwork(apiBaseUrl),
    photoPicker: devicePhotoPicker,
    // An APNs or FCM implementation replaces `push` and `getPushToken`: see docs/phone.md.
    push: createLivePushService(liveConnection),
    getPushToken: async () => randomUUID(),
    storage: createDeviceStorage('app'),
    tokenStore: createDeviceTokenStore('session', createDeviceStorage('keychain')),
    revocationTokenStore: createDeviceTokenStore('revocation', createDeviceStorage('revocation')),
    generateUuid: randomUUID,
    DateTimePicker: Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker,
    MapView: hasMapsKey ? GoogleMapView : UnavailableMapView,
  };
}
