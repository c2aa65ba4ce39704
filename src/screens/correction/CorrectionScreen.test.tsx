import {fireEvent, screen} from '@testing-library/react-native';
import {Dimensions} from 'react-native';

import {getDemoEventId} from '../../../dev/testing/demoEventIds';
import {getDemoVenueId} from '../../../dev/testing/demoIds';
import {enterText, launchAppAtPath, pressControl} from '../../../dev/testing/launchApp';
import {launchVenuePage} from '../../../dev/testing/moderation';
import {flushDebounce, launchSearch, typeSearchText} from '../../../dev/testing/searchScreen';

const EMPTY_QUEUE = {arrange: ({api}) => api.database.corrections.splice(0)};

async function openCorrectionForm(venueName, kindName) {
  const environment = await launchVenuePage(venueName, EMPTY_QUEUE);
  await pressControl(/^Suggest a correction/);
  await pressControl(kindName);
  return environment;
}

async function submitForm(label = 'Send suggestion') {
  await pressControl(label);
  await screen.findByText('Thank you');
}

it('starts an hours correction from the current week', async () => {
  const {api} = await openCorrectionForm('Ouse River Museum', /^Opening hours/);

  await pressControl('Open on Monday', 'switch');
  await submitForm();

  expect(api.database.corrections[0].openingRules.hours).toEqual(
    [1, 2, 3, 4, 5, 6].map(weekday => ({weekday, open: '10:00', close: '17:00'})),
  );
});

it('creates one website correction when a lost response is retried', async () => {
  const {api} = await openCorrectionForm('The Old Observatory', /^Website/);
  await enterText('Correct web address', ' https://stars.example ');
  api.setFault('lostResponse', 'createCorrection');
  await pressControl('Send suggestion');
  await screen.findByText(/^We can’t reach Portico/);

  api.setFault(null, 'createCorrection');
  await submitForm();

  expect(api.database.corrections).toMatchObject([{website: 'https://stars.example'}]);
});

it('returns to the venue after a closure is suggested', async () => {
  await openCorrectionForm('The Old Observatory', /^Closed for good/);

  await submitForm();
  await pressControl('Done');

  expect(await screen.findByRole('heading', {name: 'The Old Observatory'})).toBeVisible();
});

it('suggests a duplicate that is found by name', async () => {
  const {api} = await openCorrectionForm('The Old Observatory', /^Duplicate/);

  await enterText('Search by name', 'albion');
  await flushDebounce();
  await pressControl(/^Albion Hall/, 'radio');
  await submitForm();

  expect(api.database.corrections).toMatchObject([
    {
      venueId: getDemoVenueId('The Old Observatory'),
      duplicateOfVenueId: getDemoVenueId('Albion Hall of Natural Science'),
    },
  ]);
});

it('suggests a missing venue under the searched name', async () => {
  const {api} = await launchSearch(EMPTY_QUEUE);
  await typeSearchText('Quagga Rooms');
  await pressControl('Add a missing venue');

  await enterText('Town or city', 'Bristol');
  await enterText('Postcode', 'bs15tr');
  await flushDebounce();
  await submitForm();

  expect(api.database.corrections).toMatchObject([
    {kind: 'missingVenue', name: 'Quagga Rooms', postcode: 'BS1 5TR', lat: 51.453},
  ]);
});

it('reports the photo in view', async () => {
  const {api} = await launchVenuePage('Foss Bank Gallery', EMPTY_QUEUE);
  const {width} = Dimensions.get('window');
  await fireEvent.scroll(screen.getByLabelText('Photo 1 of 4'), {
    nativeEvent: {
      contentOffset: {x: width, y: 0},
      contentSize: {width: 4 * width, height: 300},
      layoutMeasurement: {width, height: 300},
    },
  });

  await pressControl('Report this photo');
  await pressControl('Not this venue', 'radio');
  await submitForm('Send report');

  const {photos} = api.database.venues.find(venue => venue.name === 'Foss Bank Gallery');
  expect(api.database.corrections).toMatchObject([{photoUrl: photos[1], text: 'Not this venue.'}]);
});

it('requires details for an event report with another reason', async () => {
  await launchAppAtPath(`e/${getDemoEventId('Lanterns on the Quay')}`);
  await pressControl('Report this event');

  await pressControl('Something else', 'radio');
  await pressControl('Send report');

  expect(await screen.findByText('Tell us what’s wrong.')).toBeVisible();
});
