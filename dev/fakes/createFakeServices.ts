import type {AxiosInstance} from 'axios';

import type {Services} from '../../src/services/services';
import {createFakeCalendar, type FakeCalendar} from './fakeCalendar';
import {createFakeCrashReporter, type FakeCrashReporter} from './fakeCrashReporter';
import {FakeDateTimePicker} from './FakeDateTimePicker';
import {createFakeLinks, type FakeLinks} from './fakeLinks';
import {createFakeLiveConnection, type FakeLiveConnection} from './fakeLiveConnection';
import {createFakeLocation, type FakeLocation} from './fakeLocation';
import {createFakeNetwork, type FakeNetwork} from './fakeNetwork';
import {createFakePhotoPicker, type FakePhotoPicker} from './fakePhotoPicker';
import {createFakePush, type FakePush} from './fakePush';
import {createFakeStorage} from './fakeStorage';
import {createFakeTokenStore} from './fakeTokenStore';
import {generateFakeUuid} from './generateFakeUuid';
import {FakeMapView} from './map/FakeMapView';

interface FakeServicesOptions {
  httpClient: AxiosInstance;
  /** The contents of the fake photo library. */
  photoUris?: readonly string[];
}

export interface FakeServices extends Services {
  calendar: FakeCalendar;
  crashReporter: FakeCrashReporter;
  links: FakeLinks;
  liveConnection: FakeLiveConnection;
  location: FakeLocation;
  network: FakeNetwork;
  photoPicker: FakePhotoPicker;
  push: FakePush;
}

export function createFakeServices({
  httpClient,
  photoUris = [],
}: FakeServicesOptions): FakeServices {
  return {
    calendar: createFakeCalendar(),
    crashReporter: createFakeCrashReporter(),
    haptics: {playImpact: () => undefined},
    httpClient,
    links: createFakeLinks(),
    liveConnection: createFakeLiveConnection(),
    location: createFakeLocation(),
    network: createFakeNetwork(),
    photoPicker: createFakePhotoPicker(photoUris),
    push: createFakePush(),
    storage: createFakeStorage(),
    tokenStore: createFakeTokenStore(),
    revocationTokenStore: createFakeTokenStore(),
    generateUuid: generateFakeUuid,
    getPushToken: async () => generateFakeUuid(),
    DateTimePicker: FakeDateTimePicker,
    MapView: FakeMapView,
  };
}
