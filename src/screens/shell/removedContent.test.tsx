import {screen} from '@testing-library/react-native';

import {addServerSaves, VISITOR_EMAIL} from '../../../dev/testing/accounts';
import {getDemoVenueId} from '../../../dev/testing/demoIds';
import {
  advanceTime,
  launchApp,
  launchAppAtPath,
  listVenueNames,
  pressControl,
} from '../../../dev/testing/launchApp';

const HOUSE_ID = getDemoVenueId('Aldwark House');
const GALLERY_ID = getDemoVenueId('Foss Bank Gallery');

async function launchWithSavedHouse({isModerator = false} = {}) {
  const environment = await launchAppAtPath('saved', {
    signedInAs: VISITOR_EMAIL,
    arrange(newEnvironment) {
      newEnvironment.api.database.users[0].isModerator = isModerator;
      addServerSaves(newEnvironment, [HOUSE_ID]);
    },
  });
  await advanceTime(1000);
  return environment;
}

function hideHouse({api}) {
  api.database.venues.find(({id}) => id === HOUSE_ID).isHidden = true;
}

async function visitMissingPage(rowName) {
  await pressControl(rowName);
  await screen.findByText('No longer listed');
  await pressControl('Go back');
  await advanceTime(1000);
}

it('removes a venue from Discover once its page is not found', async () => {
  const environment = await launchApp();
  await screen.findByText('Nearby');
  hideHouse(environment);

  await visitMissingPage(/^Aldwark House, Verified/);

  expect(listVenueNames()).toContain('Ouse River Museum');
  expect(listVenueNames()).not.toContain('Aldwark House');
});

it('removes an event from Discover once its page is not found', async () => {
  const {api} = await launchApp();
  await screen.findByText('Lanterns on the Quay');
  api.database.events.find(({title}) => title === 'Lanterns on the Quay').isHidden = true;

  await visitMissingPage(/^Lanterns on the Quay/);

  expect(screen.getByText('Latest events here')).toBeVisible();
  expect(screen.queryByText('Lanterns on the Quay')).toBeNull();
});

it('removes a venue from Saved once its page is not found', async () => {
  hideHouse(await launchWithSavedHouse());

  await visitMissingPage(/^Aldwark House/);

  expect(screen.getByText('No saved venues yet')).toBeVisible();
});

it('removes a venue from Saved when its moderator hides it', async () => {
  await launchWithSavedHouse({isModerator: true});
  await pressControl(/^Aldwark House/);

  await pressControl('Hide this venue');
  await pressControl('Hide venue');

  expect(await screen.findByText('No saved venues yet')).toBeVisible();
});

it('shows the survivor of a merged saved venue as saved', async () => {
  const {api, services} = await launchWithSavedHouse();
  api.database.users[0].saves[0].targetId = GALLERY_ID;
  services.httpClient.interceptors.request.use(config => ({
    ...config,
    url: config.url.replace(HOUSE_ID, GALLERY_ID),
  }));

  await pressControl(/^Aldwark House/);

  expect(await screen.findByLabelText('Remove Foss Bank Gallery from Saved')).toBeVisible();
});
