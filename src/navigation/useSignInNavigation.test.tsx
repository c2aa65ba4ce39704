import {act, screen} from '@testing-library/react-native';

import {
  listServerSaves,
  openLatestLink,
  submitLinkRequest,
  submitPassword,
  VISITOR_EMAIL,
} from '../../dev/testing/accounts';
import {getDemoVenueId} from '../../dev/testing/demoIds';
import {advanceTime, launchApp, pressControl} from '../../dev/testing/launchApp';

async function openHouseLink({services}) {
  await act(() => services.links.emitUrl(`portico://v/${getDemoVenueId('Aldwark House')}`));
  await advanceTime(1000);
}

describe('when a link opens a page above the Sign in of a heart', () => {
  let environment;

  beforeEach(async () => {
    environment = await launchApp();
    await pressControl('Save Ouse River Museum');
    await submitLinkRequest(VISITOR_EMAIL);
    await openHouseLink(environment);
  });

  it('opens Sign in for the heart on that page', async () => {
    await pressControl('Save Aldwark House');

    expect(await screen.findByText('Sign in to save Aldwark House')).toBeVisible();
  });

  it('completes the save of the heart on that page', async () => {
    await pressControl('Save Aldwark House');

    await submitPassword(VISITOR_EMAIL);

    await screen.findByLabelText('Remove Aldwark House from Saved');
    expect(listServerSaves(environment)).toEqual(['Aldwark House']);
  });

  it('completes the first save when the requested link is opened', async () => {
    await openLatestLink(environment);
    await advanceTime(1000);

    expect(listServerSaves(environment)).toEqual(['Ouse River Museum']);
  });
});

it('loads a page that a link opens above the Sign in of an expired session', async () => {
  const environment = await launchApp({
    signedInAs: VISITOR_EMAIL,
    arrange({api}) {
      api.database.sessions = [];
    },
  });
  await screen.findByText('Sign in again to continue');

  await openHouseLink(environment);

  expect(screen.getByRole('heading', {name: 'Aldwark House'})).toBeVisible();
});
