import type {AxiosAdapter} from 'axios';

import type {KeyValueStorage} from '../../src/services/storage';
import type {InMemoryApi} from './createInMemoryApi';
import {getLatestLinkPath} from './records/accounts';

const STORAGE_KEY = 'accounts';

/**
 * Prints each sign-in link, and keeps the account tables in `storage`: opening a link reloads the
 * browser preview, which would otherwise lose the link and every session.
 */
export function createPreviewAdapter(
  {adapter, database}: InMemoryApi,
  storage: KeyValueStorage,
): AxiosAdapter {
  const restoration = storage
    .getItem(STORAGE_KEY)
    .then(json => Object.assign(database, JSON.parse(json ?? '{}')));

  return async config => {
    await restoration;
    const response = await adapter(config);
    if (config.method !== 'get') {
      const {users, sessions, magicLinks} = database;
      await storage.setItem(STORAGE_KEY, JSON.stringify({users, sessions, magicLinks}));
    }
    if (config.url === '/auth/magic-link') {
      const path = getLatestLinkPath(database);
      console.info(`Sign-in link: portico://${path} (in the browser preview, open /${path})`);
    }
    return response;
  };
}
