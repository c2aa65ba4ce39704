import {test as baseTest} from '@playwright/test';

import {createInMemoryApi, IN_MEMORY_BASE_URL} from '../../dev/in-memory-api/createInMemoryApi';
import {createHttpClient} from '../../src/api/httpClient';
import {API_BASE_URL} from './addresses';
import {ApiClient} from './ApiClient';
import {AppDriver} from './AppDriver';
import {readDeliveredLinkToken} from './signIn';

const IN_MEMORY_NOW = new Date('2027-01-16T10:30:00Z');
const NOTCHED_PHONE_INSETS = {top: 47, bottom: 34};
const SMALL_PHONE_INSETS = {top: 20, bottom: 0};

export interface BackendOption {
  /** Every test shares one real server; the in-memory API is new for each test. */
  backend: 'server' | 'inMemory';
}

export const test = baseTest.extend<BackendOption & {api: ApiClient; app: AppDriver}>({
  backend: ['inMemory', {option: true}],

  async api({backend}, provide) {
    if (backend === 'server') {
      await provide(new ApiClient(createHttpClient(API_BASE_URL), readDeliveredLinkToken));
      return;
    }
    const {adapter, database} = createInMemoryApi();
    const readLinkToken = async (email: string): Promise<string> =>
      database.magicLinks.findLast(link => link.email === email)?.token ?? '';
    await provide(new ApiClient(createHttpClient(IN_MEMORY_BASE_URL, adapter), readLinkToken));
  },

  async app({backend, context, page, viewport}, provide) {
    const apiBaseUrl = backend === 'server' ? API_BASE_URL : null;
    await page.addInitScript(hooks => Object.assign(globalThis, hooks), {
      porticoTestHooks: {apiBaseUrl},
    });
    if (backend === 'inMemory') {
      await page.clock.setSystemTime(IN_MEMORY_NOW);
    }
    const devTools = await context.newCDPSession(page);
    const insets = viewport?.width === 320 ? SMALL_PHONE_INSETS : NOTCHED_PHONE_INSETS;
    await devTools.send('Emulation.setSafeAreaInsetsOverride', {insets});
    await provide(new AppDriver(page));
  },
});

export {expect} from '@playwright/test';
