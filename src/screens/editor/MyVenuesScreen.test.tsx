import {screen} from '@testing-library/react-native';

import {OWNER_EMAIL} from '../../../dev/testing/accounts';
import {launchAppAtPath, pressControl} from '../../../dev/testing/launchApp';

it('tells an owner that their venue is hidden', async () => {
  const {api} = await launchAppAtPath('settings', {signedInAs: OWNER_EMAIL});
  for (const venue of api.database.venues) {
    venue.isHidden = true;
  }

  await pressControl(/^My venues/);

  expect(await screen.findByText('Your venue is hidden')).toBeOnTheScreen();
});
