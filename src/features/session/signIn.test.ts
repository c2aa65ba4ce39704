import {dumpStorage, OWNER_EMAIL} from '../../../dev/testing/accounts';
import {launchStore, signInAs} from '../../../dev/testing/launchStore';

it('keeps the session token out of the store and the storage', async () => {
  const environment = await launchStore();

  await signInAs(environment, OWNER_EMAIL);

  const deviceData =
    (await dumpStorage(environment)) + JSON.stringify(environment.store.getState());
  expect(deviceData).not.toContain(await environment.services.tokenStore.getToken());
});
