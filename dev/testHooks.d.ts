import type {FakeServices} from './fakes/createFakeServices';
import type {InMemoryApi} from './in-memory-api/createInMemoryApi';

declare global {
  /** An end-to-end test sets `apiBaseUrl` before the dev entry loads, which adds the rest. */
  var porticoTestHooks:
    {apiBaseUrl: string | null; api: InMemoryApi; services: FakeServices} | undefined;
}
