import {screen} from '@testing-library/react-native';

import {advanceTime, pressControl} from '../../../dev/testing/launchApp';
import {findVenue, launchModeration} from '../../../dev/testing/moderation';

async function openCorrection(kind) {
  const {api} = await launchModeration({
    arrange({api: {database}}) {
      database.corrections = database.corrections.filter(correction => correction.kind === kind);
    },
  });
  await pressControl('Corrections 1', 'tab');
  return api;
}

async function decideCorrection(buttonLabel) {
  await pressControl(buttonLabel);
  await screen.findByText('No corrections waiting');
}

it('applies a website in one press', async () => {
  const api = await openCorrection('website');

  await decideCorrection('Apply website');

  expect(findVenue(api, 'Totterdown Bicycle Collection').website).toBe(
    'https://totterdown-bicycles.example',
  );
});

it.each([
  ['Hide venue', true],
  ['Dismiss', false],
])('answers a closure with %s, which sets isHidden to %s', async (buttonLabel, isHidden) => {
  const api = await openCorrection('closed');

  await decideCorrection(buttonLabel);

  expect(findVenue(api, "Ardwick Volunteers' Drill Hall").isHidden).toBe(isHidden);
});

it('merges a duplicate once confirmed', async () => {
  const api = await openCorrection('duplicate');

  await pressControl('Merge venues');
  await decideCorrection('Yes, merge them');

  expect(findVenue(api, 'Stockbridge Etching Room').isHidden).toBe(true);
});

it('keeps a duplicate when its merge is cancelled', async () => {
  const api = await openCorrection('duplicate');

  await pressControl('Merge venues');
  await pressControl('Cancel');
  await advanceTime(100);

  expect(findVenue(api, 'Stockbridge Etching Room').isHidden).toBe(false);
});

it('adds a missing venue without an owner', async () => {
  const api = await openCorrection('missingVenue');

  await decideCorrection('Add venue');

  expect(findVenue(api, 'Poppleton Signal Box Museum')).toMatchObject({
    postcode: 'YO26 6QA',
    ownerEmails: [],
  });
});

it('hides a reported event', async () => {
  const api = await openCorrection('eventReport');

  await decideCorrection('Hide it');

  expect(api.database.events.filter(event => event.isHidden)).toMatchObject([
    {title: 'Steam a Plank, Caulk a Seam'},
  ]);
});
