import {fireEvent, screen} from '@testing-library/react-native';

import {launchApp, openTab, pressControl, restartApp} from '../../../dev/testing/launchApp';
import {
  changeRangeBy,
  chooseWhen,
  flushDebounce,
  launchSearch,
  listRequestArguments,
  listResultNames,
  replicateFirstVenue,
  SEARCH_FIELD,
  typeSearchText,
} from '../../../dev/testing/searchScreen';

async function submitSearchText(text) {
  await fireEvent.changeText(screen.getByLabelText(SEARCH_FIELD), text);
  await fireEvent(screen.getByLabelText(SEARCH_FIELD), 'submitEditing');
}

describe('search field', () => {
  it('offers a venue beyond the range as a suggestion, not as a result', async () => {
    await launchSearch();

    await typeSearchText('skelderby');

    expect(listResultNames()).toEqual([]);
    expect(
      screen.getByRole('button', {name: 'Skelderby Hall, Historic house · York'}),
    ).toBeVisible();
  });

  it('sets the first area from a submitted town', async () => {
    await launchSearch({area: null});

    await submitSearchText('cardiff');

    expect(await screen.findByRole('button', {name: 'Area: Cardiff, 5 miles'})).toBeVisible();
    expect(screen.getByLabelText(SEARCH_FIELD)).toHaveDisplayValue('');
  });

  it('offers UK cities in place of a foreign one', async () => {
    await launchSearch();
    await typeSearchText('Paris');

    await pressControl('Cardiff, Wales');

    expect(await screen.findByRole('button', {name: 'Area: Cardiff, 5 miles'})).toBeVisible();
  });

  it('filters by a typed subject', async () => {
    await launchSearch();
    await typeSearchText('trains');

    await pressControl('Railways, Browse this subject');

    expect(listResultNames()).toEqual(['Leeman Yard Engine Shed']);
  });

  it('omits a name that has the text only inside a word', async () => {
    await launchSearch();

    await typeSearchText('ouse');

    expect(listResultNames()).toEqual(['Ouse River Museum']);
  });

  it('offers no wider range for a name that has the text only inside a word', async () => {
    await launchSearch();

    await typeSearchText('elderby');
    await flushDebounce();

    expect(screen.queryByRole('button', {name: /^Show \d+ within/})).toBeNull();
  });

  it.each([
    ['searchPlaces', 'cardiff', /^Cardiff, /],
    ['suggestVenues', 'skelderby', /^Skelderby Hall, /],
  ])('offers a retry when %s is unreachable', async (endpointName, text, expectedName) => {
    const {api} = await launchSearch();
    api.setFault('unreachable', endpointName);
    await typeSearchText(text);
    api.setFault(null, endpointName);

    await pressControl('Try again');

    expect(await screen.findByRole('button', {name: expectedName})).toBeVisible();
  });

  it('lists a venue above the landmark of the same name', async () => {
    const {services} = await launchSearch();
    const landmark = {
      kind: 'landmark',
      label: 'Skelderby Hall',
      region: 'England',
      lat: 54.052,
      lng: -0.961,
    };
    services.httpClient.interceptors.response.use(response =>
      response.config.url === '/places' ? {...response, data: {items: [landmark]}} : response,
    );

    await typeSearchText('skelderby hall');

    const [firstRow, secondRow] = screen.getAllByRole('button', {name: /^Skelderby Hall, /});
    expect(firstRow).toHaveAccessibleName('Skelderby Hall, Historic house · York');
    expect(secondRow).toHaveAccessibleName('Skelderby Hall, England');
  });

  it('opens a suggested venue after the connection drops', async () => {
    const {api} = await launchSearch();
    await typeSearchText('skelderby');
    api.setFault('unreachable');

    await pressControl(/^Skelderby Hall, /);

    expect(await screen.findByRole('button', {name: 'Directions'})).toBeVisible();
  });

  it('lists a castle that is a historic building for "castles"', async () => {
    await launchSearch({area: {label: 'Edinburgh', lat: 55.952, lng: -3.196, radiusMiles: 5}});

    await submitSearchText('castles');

    expect(listResultNames()).toEqual(['Craigmorrow Castle']);
  });

  it('does not suggest a venue that is listed with unknown hours', async () => {
    await launchSearch();
    await chooseWhen('Open now');

    await typeSearchText('observatory');

    expect(screen.getAllByRole('button', {name: /^The Old Observatory, /})).toHaveLength(1);
  });

  it.each([
    ['Free museums near me', 'Free admission'],
    ['galleries open now', 'Open now'],
    ['step-free', 'Step-free access'],
  ])('offers for %j the filter %j', async (text, label) => {
    await launchSearch();

    await typeSearchText(text);

    expect(screen.getByRole('button', {name: `${label}, Apply this filter`})).toBeVisible();
  });

  it('applies a submitted filter', async () => {
    await launchSearch();

    await submitSearchText('free museums');

    expect(listResultNames()).toEqual([
      'Holgate Carriage Works',
      'The Lamplight Rooms',
      'Foss Bank Gallery',
    ]);
  });

  it('asks for an area after a filter is chosen without one', async () => {
    await launchSearch({area: null});
    await typeSearchText('free');

    await pressControl('Free admission, Apply this filter');

    expect(screen.getByText('Filter set: now choose where to look.')).toBeVisible();
  });

  it('keeps recent searches after a restart', async () => {
    const environment = await launchSearch();
    await typeSearchText('cardiff');
    await pressControl(/^Cardiff, /);

    await restartApp(environment);

    expect(await screen.findByRole('button', {name: 'Recent search: Cardiff'})).toBeVisible();
  });

  it('clears the recent searches', async () => {
    await launchSearch({area: null});
    await pressControl(/^Cardiff, /);
    await screen.findByRole('button', {name: 'Recent search: Cardiff'});

    await pressControl('Clear recent searches');

    expect(screen.queryByRole('button', {name: /^Recent search/})).toBeNull();
  });

  it('explains postcodes after Try a postcode', async () => {
    await launchSearch();

    await pressControl('Try a postcode');

    expect(screen.getByText('The first half is enough, like “YO1”.')).toBeVisible();
  });
});

describe('requests', () => {
  it('shares one request with Discover', async () => {
    const environment = await launchApp();

    await openTab('Search');

    await screen.findByText('Museums · 5');
    expect(listRequestArguments(environment, 'searchVenues')).toHaveLength(1);
  });

  it('requests suggestions once when typing pauses', async () => {
    const environment = await launchSearch();

    await typeSearchText('o', 'ou', 'ous', 'ouse');

    expect(listRequestArguments(environment, 'suggestVenues')).toEqual([{q: 'ouse'}]);
    expect(listRequestArguments(environment, 'searchPlaces')).toEqual([{q: 'ouse'}]);
  });

  it('requests venues once when the slider pauses', async () => {
    const environment = await launchSearch();

    await changeRangeBy(4);

    expect(listRequestArguments(environment, 'searchVenues')).toMatchObject([
      {miles: 5},
      {miles: 9},
    ]);
  });

  it('ignores a response that arrives after a newer one', async () => {
    const {services} = await launchSearch();
    let releaseResponse;
    services.httpClient.interceptors.response.use(response =>
      response.config.params?.miles === 10
        ? new Promise(resolve => (releaseResponse = () => resolve(response)))
        : response,
    );
    await pressControl('Widen range');
    await changeRangeBy(-8);

    releaseResponse();
    await flushDebounce();

    expect(screen.getByText('Museums · 4')).toBeVisible();
  });

  it('shows the last search from the cache after a restart with no connection', async () => {
    const environment = await launchSearch();
    await pressControl('Gallery', 'checkbox');
    await chooseWhen('Open now');
    environment.api.setFault('unreachable');
    jest.setSystemTime(new Date('2027-01-13T19:00:00Z'));

    await restartApp(environment);

    expect(await screen.findByText('Offline – showing saved data')).toBeVisible();
    expect(listResultNames()).toEqual(['The Lamplight Rooms']);
  });
});

describe('large result sets', () => {
  it('mounts at most two screens of 1,000 rows', async () => {
    await launchSearch({arrange: environment => replicateFirstVenue(environment, 1000)});

    expect(screen.getByText('Museums · 1000')).toBeVisible();
    expect(listResultNames().length).toBeLessThanOrEqual(18);
  });

  it('finds a name beyond the limit of one response', async () => {
    await launchSearch({
      arrange({services}) {
        services.httpClient.interceptors.request.use(config => ({
          ...config,
          params: {...config.params, limit: 2},
        }));
      },
    });
    await screen.findByText(/nearest 2 of 10 venues/);

    await typeSearchText('haxby');

    expect(listResultNames()).toEqual(['Haxby Brick and Tile Museum']);
  });
});
