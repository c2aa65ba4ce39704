import {createHttpClient} from '../src/api/httpClient';
import {deviceLinks} from '../src/services/device/deviceLinks';
import {createDeviceStorage} from '../src/services/device/deviceStorage';
import {createLivePushService} from '../src/services/device/livePushService';
import {createWebSocketConnection} from '../src/services/device/webSocketConnection';
import type {Services} from '../src/services/services';
import {DEMO_IMAGE_URIS} from './demo/imageUris';
import {createFakeServices} from './fakes/createFakeServices';
import {createFakeTokenStore} from './fakes/fakeTokenStore';
import {createInMemoryApi, IN_MEMORY_BASE_URL} from './in-memory-api/createInMemoryApi';
import {createPreviewAdapter} from './in-memory-api/createPreviewAdapter';
import {forwardDeliveries} from './in-memory-api/forwardDeliveries';

function createLiveServices(apiBaseUrl: string): Pick<Services, 'liveConnection' | 'push'> {
  const liveConnection = createWebSocketConnection(apiBaseUrl);
  return {liveConnection, push: createLivePushService(liveConnection)};
}

/** Fakes on persistent storage. Without an API address, the in-memory API answers. */
export function createDevServices(): Services {
  const {porticoTestHooks} = globalThis;
  const apiBaseUrl = porticoTestHooks
    ? porticoTestHooks.apiBaseUrl
    : process.env.EXPO_PUBLIC_API_BASE_URL;
  const api = createInMemoryApi(fileName => DEMO_IMAGE_URIS.get(fileName) ?? fileName);
  const fakes = {
    ...createFakeServices({
      httpClient: apiBaseUrl
        ? createHttpClient(apiBaseUrl)
        : createHttpClient(
            IN_MEMORY_BASE_URL,
            createPreviewAdapter(api, createDeviceStorage('portico-dev-api')),
          ),
      photoUris: [...DEMO_IMAGE_URIS.values()],
    }),
    storage: createDeviceStorage('portico-dev'),
    tokenStore: createFakeTokenStore(createDeviceStorage('portico-dev-keychain')),
    revocationTokenStore: createFakeTokenStore(createDeviceStorage('portico-dev-revocation')),
  };
  forwardDeliveries(api, fakes);
  const services = apiBaseUrl ? {...fakes, ...createLiveServices(apiBaseUrl)} : fakes;

  if (porticoTestHooks) {
    Object.assign(porticoTestHooks, {api, services: fakes});
    return services;
  }
  const {openUrl, openDirections, getInitialUrl, subscribe} = deviceLinks;
  return {...services, links: {...fakes.links, openUrl, openDirections, getInitialUrl, subscribe}};
}
