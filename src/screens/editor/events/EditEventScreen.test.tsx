import {screen} from '@testing-library/react-native';

import {launchEditor, pickDateTime} from '../../../../dev/testing/editor';
import {advanceTime, enterText, pressControl} from '../../../../dev/testing/launchApp';

const DATE_ORDER_MESSAGE = 'The end date must not be before the start date.';
const DEMO_TITLE = 'Lanterns on the Quay';

function listEventsTitled({database}, title) {
  return database.events.filter(event => event.title === title);
}

async function openDatesStep() {
  const environment = await launchEditor();
  await pressControl('New event');
  await enterText('Title', 'Open Day');
  await pressControl(/^Add an image/);
  await pressControl('Next');
  await pickDateTime('Start date', '2027-08-27');
  return environment;
}

async function continueToLocationStep() {
  await pressControl('Next');
  await advanceTime(1000);
}

async function chooseEventAction(label) {
  const environment = await launchEditor();
  await pressControl(/^Events/);
  await pressControl(`Options for ${DEMO_TITLE}`);
  await pressControl(label);
  return environment;
}

it('blocks an end date before the start date with a field error', async () => {
  await openDatesStep();

  await pickDateTime('End date', '2027-08-26');
  await pressControl('Next');

  expect(await screen.findByText(DATE_ORDER_MESSAGE)).toBeOnTheScreen();
  expect(screen.queryByText('Publish')).toBeNull();
});

it('clears the end date’s error when the start date corrects it', async () => {
  await openDatesStep();
  await pickDateTime('End date', '2027-08-26');
  await pressControl('Next');
  await screen.findByText(DATE_ORDER_MESSAGE);

  await pickDateTime('Start date', '2027-08-25');

  expect(screen.queryByText(DATE_ORDER_MESSAGE)).toBeNull();
});

it('does not publish on a double tap of Next', async () => {
  const {api} = await openDatesStep();

  await pressControl('Next');
  await pressControl('Publish');
  await advanceTime(1000);

  expect(listEventsTitled(api, 'Open Day')).toEqual([]);
});

it('retries a failed image without a second event', async () => {
  const {api} = await openDatesStep();
  api.setFault('unreachable', 'uploadEventImage');
  await continueToLocationStep();
  await pressControl('Publish');
  await screen.findByText(/Your event is published, but its image isn’t/);

  api.setFault(null, 'uploadEventImage');
  await pressControl('Try again');

  await screen.findByText('4 upcoming');
  expect(listEventsTitled(api, 'Open Day')).toMatchObject([{image: 'file:///photos/1.jpg'}]);
});

it('publishes elsewhere, under an organiser added from the form', async () => {
  const {api} = await openDatesStep();
  await continueToLocationStep();

  await pressControl('Where: Elsewhere', 'radio');
  await enterText('Name and address', 'Guildhall');
  await enterText('Postcode', 'YO1 7HH');
  await pressControl('Add an organiser');
  await enterText('Name', 'River Society');
  await pressControl('Save organiser');
  await pressControl('Publish');

  await screen.findByText('Event published');
  expect(listEventsTitled(api, 'Open Day')).toMatchObject([
    {
      venueId: null,
      locationText: 'Guildhall, YO1 7HH',
      organiserId: api.database.organisers.at(-1).id,
    },
  ]);
});

it('returns to the step of a field that the server refuses', async () => {
  const {services} = await openDatesStep();
  services.httpClient.interceptors.request.use(config =>
    config.method === 'post' ? {...config, data: {...config.data, endDate: '2027-01-01'}} : config,
  );

  await continueToLocationStep();
  await pressControl('Publish');

  expect(await screen.findByText(DATE_ORDER_MESSAGE)).toBeOnTheScreen();
  expect(screen.getByRole('tab', {name: 'Step 2 of 3: Dates'})).toBeSelected();
});

it('edits an event and removes its image', async () => {
  const {api} = await chooseEventAction('Edit event');

  await enterText('Title', 'Lantern Night');
  await pressControl('Remove image');
  await pressControl('Step 3 of 3: Place', 'tab');
  await pressControl('Save');

  await screen.findByText('Event saved');
  expect(listEventsTitled(api, 'Lantern Night')).toMatchObject([{image: null, version: 2}]);
});

it('duplicates an event with its image on a new date', async () => {
  const {api} = await chooseEventAction('Duplicate');

  await pressControl('Next');
  await pickDateTime('Start date', '2027-02-13');
  await continueToLocationStep();
  await pressControl('Publish');

  await screen.findByText('Event published');
  expect(listEventsTitled(api, DEMO_TITLE)).toMatchObject([
    {startDate: '2027-01-16'},
    {startDate: '2027-02-13', image: 'https://portico.example/media/harbour.jpg'},
  ]);
});

it('marks an event Cancelled once confirmed', async () => {
  await chooseEventAction('Cancel event');
  await screen.findByText('Cancel this event?');

  await pressControl('Cancel event');

  expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
});
