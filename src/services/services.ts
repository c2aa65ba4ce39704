import type {AxiosInstance} from 'axios';
import type {ComponentType} from 'react';

import type {CalendarService} from './calendar';
import type {CrashReporter} from './crashReporter';
import type {DateTimePickerProps} from './dateTimePicker';
import type {HapticsService} from './haptics';
import type {LinkService} from './links';
import type {LocationService} from './location';
import type {MapViewProps} from './map';
import type {NetworkService} from './network';
import type {PhotoPicker} from './photoPicker';
import type {KeyValueStorage} from './storage';
import type {TokenStore} from './tokenStore';

/** Everything outside the app's own JavaScript. An entry point passes one of these to `App`. */
export interface Services {
  calendar: CalendarService;
  crashReporter: CrashReporter;
  haptics: HapticsService;
  httpClient: AxiosInstance;
  links: LinkService;
  location: LocationService;
  network: NetworkService;
  photoPicker: PhotoPicker;
  storage: KeyValueStorage;
  tokenStore: TokenStore;
  generateUuid: () => string;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  MapView: ComponentType<MapViewProps>;
}
