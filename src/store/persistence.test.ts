import {z} from 'zod';

import {createFakeStorage} from '../../dev/fakes/fakeStorage';
import {readSliceState, writeSliceState} from './persistence';

const VERSION_1 = {name: 'counter', schema: z.number(), migrations: []};
const VERSION_2 = {
  name: 'counter',
  schema: z.object({count: z.number()}),
  migrations: [count => ({count})],
};

it('reads the state that it wrote', async () => {
  const storage = createFakeStorage();
  await writeSliceState(storage, VERSION_2, {count: 3});

  expect(await readSliceState(storage, VERSION_2)).toEqual({count: 3});
});

it('migrates the state of an earlier version', async () => {
  const storage = createFakeStorage();
  await writeSliceState(storage, VERSION_1, 3);

  expect(await readSliceState(storage, VERSION_2)).toEqual({count: 3});
});

it.each(['{"version": 1, "sta', 'null', '{"version": 1, "state": "three"}'])(
  'discards the corrupt state %s',
  async json => {
    const storage = createFakeStorage();
    await storage.setItem('state:counter', json);

    expect(await readSliceState(storage, VERSION_1)).toBeUndefined();
  },
);
