import {fireEvent, screen, within} from '@testing-library/react-native';
import {Dimensions} from 'react-native';

import {getDemoEventId} from '../../../dev/testing/demoEventIds';
import {getDemoVenueId} from '../../../dev/testing/demoIds';
import {enterText, launchAppAtPath, pressControl} from '../../../dev/testing/launchApp';
import {findVenue, launchVenuePage} from '../../../dev/testing/moderation';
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

it('starts an hours correction from the stored week', async () => {
  const {api} = await openCorrectionForm('Ouse River Museum', /^Opening hours/);

  await pressControl('Open on Monday', 'switch');
  await submitForm();

  expect(api.database.corrections[0].openingRules.hours).toEqual(
    [1, 2, 3, 4, 5, 6].map(weekday => ({weekday, open: '10:00', close: '17:00'})),
  );
});

it('keeps the seasons and bank holidays in an hours correction', async () => {
  const {api} = await openCorrectionForm('Aldwark House', /^Opening hours/);

  await pressControl('Open on Tuesday', 'switch');
  await submitForm();

  expect(api.database.corrections[0].openingRules).toMatchObject({
    seasons: [{start: 'easter', end: '10-31'}],
    bankHolidays: {open: '11:00', close: '16:00'},
  });
});

it('starts an hours correction from imported hours', async () => {
  const {api} = await launchVenuePage('Ouse River Museum');
  findVenue(api, 'Ouse River Museum').hasImportedHours = true;

  await pressControl(/^Suggest a correction/);
  await pressControl(/^Opening hours/);

  expect(await screen.findByLabelText('Monday closing time: 17:00')).toBeVisible();
});

it('requires a note for Something else', async () => {
  await openCorrectionForm('The Old Observatory', /^Something else/);

  await pressControl('Send suggestion');

  expect(await screen.findByText('Tell us what’s wrong.')).toBeVisible();
});

it('sends the note of Something else', async () => {
  const {api} = await openCorrectionForm('The Old Observatory', /^Something else/);

  await enterText('What should we change?', ' Entry is free. ');
  await submitForm();

  expect(api.database.corrections).toMatchObject([{kind: 'other', text: 'Entry is free.'}]);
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
  await pressControl('Photo 1 of 4');
  await fireEvent.scroll(within(screen.getByLabelText('Photos')).getByTestId('photoPager'), {
    nativeEvent: {
      contentOffset: {x: width, y: 0},
      contentSize: {width: 4 * width, height: 300},
      layoutMeasurement: {width, height: 300},
    },
  });

  await pressControl('Report this photo');
  await pressControl('Not this venue', 'radio');
  await submitForm('Send report');

  const {photos} = findVenue(api, 'Foss Bank Gallery');
  expect(api.database.corrections).toMatchObject([{photoUrl: photos[1], text: 'Not this venue.'}]);
});

it('requires details for an event report with another reason', async () => {
  await launchAppAtPath(`e/${getDemoEventId('Lanterns on the Quay')}`);
  await pressControl('Report this event');

  await pressControl('Something else', 'radio');
  await pressControl('Send report');

  expect(await screen.findByText('Tell us what’s wrong.')).toBeVisible();
});
