import {createHttpClient} from '../src/api/httpClient';
import {deviceLinks} from '../src/services/device/deviceLinks';
import {createDeviceStorage} from '../src/services/device/deviceStorage';
import type {Services} from '../src/services/services';
import {DEMO_IMAGE_URIS} from './demo/imageUris';
import {createFakeServices} from './fakes/createFakeServices';
import {createFakeTokenStore} from './fakes/fakeTokenStore';
import {createInMemoryApi, IN_MEMORY_BASE_URL} from './in-memory-api/createInMemoryApi';
import {createPreviewAdapter} from './in-memory-api/createPreviewAdapter';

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
  };

  if (porticoTestHooks) {
    Object.assign(porticoTestHooks, {api, services: fakes});
    return fakes;
  }
  const {openUrl, openDirections, getInitialUrl, subscribe} = deviceLinks;
  return {...fakes, links: {...fakes.links, openUrl, openDirections, getInitialUrl, subscribe}};
}
