import type {AxiosInstance} from 'axios';

import type {Services} from '../../src/services/services';
import {createFakeCalendar} from './fakeCalendar';
import {createFakeCrashReporter} from './fakeCrashReporter';
import {FakeDateTimePicker} from './FakeDateTimePicker';
import {createFakeHaptics} from './fakeHaptics';
import {createFakeLinks} from './fakeLinks';
import {createFakeLiveConnection} from './fakeLiveConnection';
import {createFakeLocation} from './fakeLocation';
import {createFakeNetwork} from './fakeNetwork';
import {createFakePhotoPicker} from './fakePhotoPicker';
import {createFakePush} from './fakePush';
import {createFakeStorage} from './fakeStorage';
import {createFakeTokenStore} from './fakeTokenStore';
import {generateFakeUuid} from './generateFakeUuid';
import {FakeMapView} from './map/FakeMapView';

interface FakeServicesOptions {
  httpClient: AxiosInstance;
  /** The contents of the fake photo library. */
  photoUris?: readonly string[];
}

export type FakeServices = ReturnType<typeof createFakeServices>;

export function createFakeServices({httpClient, photoUris = []}: FakeServicesOptions) {
  return {
    calendar: createFakeCalendar(),
    crashReporter: createFakeCrashReporter(),
    haptics: createFakeHaptics(),
    httpClient,
    links: createFakeLinks(),
    liveConnection: createFakeLiveConnection(),
    location: createFakeLocation(),
    network: createFakeNetwork(),
    photoPicker: createFakePhotoPicker(photoUris),
    push: createFakePush(),
    storage: createFakeStorage(),
    tokenStore: createFakeTokenStore(),
    generateUuid: generateFakeUuid,
    getPushToken: async () => generateFakeUuid(),
    DateTimePicker: FakeDateTimePicker,
    MapView: FakeMapView,
  } satisfies Services;
}
