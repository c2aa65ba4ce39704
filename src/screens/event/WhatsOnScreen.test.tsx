import {act, screen} from '@testing-library/react-native';

import {
  advanceTime,
  launchApp,
  launchAppAtPath,
  pressControl,
  restartApp,
} from '../../../dev/testing/launchApp';

const SEE_ALL = 'See all: Latest events here';

function launchWithOnlyEvent(title) {
  return launchApp({
    arrange({api}) {
      api.database.events = api.database.events.filter(event => event.title === title);
    },
  });
}

function listEventTitles() {
  return screen.queryAllByTestId('eventTitle').map(element => element.children[0]);
}

describe('Latest events here', () => {
  it('drops a cached event that has ended', async () => {
    const environment = await launchApp();
    await screen.findByText('Lanterns on the Quay');
    environment.api.setFault('unreachable');
    jest.setSystemTime(new Date('2027-01-17T10:00:00Z'));

    await restartApp(environment);

    await screen.findByText('Linocut for Beginners');
    expect(screen.queryByText('Lanterns on the Quay')).toBeNull();
  });

  it('refreshes on a pull', async () => {
    const {api} = await launchApp();
    await screen.findByText('Lanterns on the Quay');
    api.database.events[0].title = 'Lantern Parade';
    const [list] = screen.container.queryAll(element => element.props.refreshControl);

    await act(() => list.props.refreshControl.props.onRefresh());

    expect(await screen.findByText('Lantern Parade')).toBeVisible();
  });

  it('delays the venues only until the events time out', async () => {
    await launchApp({arrange: ({api}) => api.setFault('pending', 'listLatestEvents')});
    await advanceTime(200);
    expect(screen.queryByText('Nearby')).toBeNull();

    await advanceTime(500);

    expect(screen.getByText('Nearby')).toBeVisible();
  });
});

it('lists the events of the selected period', async () => {
  await launchApp();
  await pressControl(SEE_ALL);

  await pressControl('Ending soon', 'radio');

  expect(listEventTitles()).toEqual(['Tea and Empire: the Georgian Table']);
});

it('is reachable when no event was posted in the last 30 days', async () => {
  await launchWithOnlyEvent('Northern Light: Painting the Wolds');

  await pressControl('See all: What’s on here');

  expect(listEventTitles()).toEqual(['Northern Light: Painting the Wolds']);
});

it('opens on the first period that has events', async () => {
  await launchWithOnlyEvent('Steam Weekends');

  await pressControl(SEE_ALL);

  expect(screen.getByRole('radio', {name: 'This weekend'})).toBeChecked();
});

it('leads from an empty period to one that has events', async () => {
  await launchWithOnlyEvent('Linocut for Beginners');
  await pressControl(SEE_ALL);
  await pressControl('Today', 'radio');

  await pressControl('See upcoming events');

  expect(listEventTitles()).toEqual(['Linocut for Beginners']);
});

it('lists events offline without an earlier visit', async () => {
  const environment = await launchWithOnlyEvent('Linocut for Beginners');
  await screen.findByText('Latest events here');
  environment.api.setFault('unreachable');
  await restartApp(environment);

  await pressControl(SEE_ALL);

  expect(await screen.findByTestId('eventTitle')).toHaveTextContent('Linocut for Beginners');
});

it('opens a saved event offline from its summary', async () => {
  const {api} = await launchApp({signedInAs: 'visitor@example.com'});
  await pressControl(SEE_ALL);
  await pressControl('Save Orchid Fortnight');
  api.setFault('unreachable');

  await pressControl(/^Orchid Fortnight/);

  expect(await screen.findByText('13 – 26 January')).toBeVisible();
  expect(screen.getByRole('button', {name: 'Saved'})).toBeVisible();
});

it('widens a range that has no events', async () => {
  await launchAppAtPath('saved', {
    signedInAs: 'new@example.com',
    area: {label: 'Selby', lat: 53.784, lng: -1.067, radiusMiles: 5},
  });
  await pressControl('Events', 'tab');
  await pressControl('See what’s on');

  await pressControl(/^Search within 20/);

  expect(await screen.findByRole('heading', {name: 'Today'})).toBeVisible();
});
