import type {AxiosInstance} from 'axios';
import type {ComponentType} from 'react';

import type {CalendarService} from './calendar';
import type {CrashReporter} from './crashReporter';
import type {DateTimePickerProps} from './dateTimePicker';
import type {HapticsService} from './haptics';
import type {LinkService} from './links';
import type {LiveConnection} from './liveConnection';
import type {LocationService} from './location';
import type {MapViewProps} from './map';
import type {NetworkService} from './network';
import type {PhotoPicker} from './photoPicker';
import type {PushService} from './push';
import type {KeyValueStorage} from './storage';
import type {TokenStore} from './tokenStore';

/** Everything outside the app's own JavaScript. An entry point passes one of these to `App`. */
export interface Services {
  calendar: CalendarService;
  crashReporter: CrashReporter;
  haptics: HapticsService;
  httpClient: AxiosInstance;
  links: LinkService;
  liveConnection: LiveConnection;
  location: LocationService;
  network: NetworkService;
  photoPicker: PhotoPicker;
  push: PushService;
  storage: KeyValueStorage;
  /** Holds the current session's token. */
  tokenStore: TokenStore;
  /** Holds the tokens of signed-out sessions that the server has yet to revoke. */
  revocationTokenStore: TokenStore;
  generateUuid: () => string;
  /** Resolves to the token by which the server's `PushSender` addresses this device. */
  getPushToken: () => Promise<string>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  MapView: ComponentType<MapViewProps>;
}
