import {createFakeServices} from '../../../dev/fakes/createFakeServices';
import {createAppStore} from '../../store/createAppStore';
import {endSession, startSession} from '../session/sessionSlice';
import {readCachedResponse, writeCachedResponse} from './responseCache';

let services;
let store;

const writeResponse = (name, response, userId = null) =>
  store.dispatch(writeCachedResponse(`response:${name}`, response, userId));
const readResponse = name => store.dispatch(readCachedResponse(`response:${name}`));
const listStoredKeys = async () =>
  (await services.storage.getAllKeys()).filter(key => key.startsWith('response:'));

beforeEach(async () => {
  services = createFakeServices({});
  store = await createAppStore(services);
  store.dispatch(startSession({id: 'ann'}));
});

it('keeps the 150 newest responses', async () => {
  for (let index = 0; index <= 150; index += 1) {
    await writeResponse(index, {index});
  }

  expect(await listStoredKeys()).toHaveLength(150);
  expect(await readResponse(0)).toBeUndefined();
});

it('evicts public responses first when the total length is exceeded', async () => {
  const response = 'x'.repeat(1_500_000);

  await writeResponse('private', response, 'ann');
  await writeResponse('older', response);
  await writeResponse('newer', response);

  expect(await listStoredKeys()).toEqual(['response:private', 'response:newer']);
});

it('removes a response whose replacement is too long to store', async () => {
  await writeResponse('search', 'stale');

  await writeResponse('search', 'x'.repeat(2_000_000));

  expect(await listStoredKeys()).toEqual([]);
});

it.each(['{"a":', '{"a":1]'])('discards the corrupt response %s', async json => {
  await writeResponse('page', {a: 1});

  await services.storage.setItem('response:page', json);

  expect(await readResponse('page')).toBeUndefined();
});

it('does not store a private response that arrives after sign-out', async () => {
  store.dispatch(endSession());

  await writeResponse('feed', [], 'ann');

  expect(await listStoredKeys()).toEqual([]);
});
