import {addEventListener, configure} from '@react-native-community/netinfo';

import {createDeviceNetwork} from './deviceNetwork';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));

it('tests reachability against the API', () => {
  createDeviceNetwork('https://portico.test');

  expect(configure).toHaveBeenCalledWith(
    expect.objectContaining({reachabilityUrl: 'https://portico.test/health'}),
  );
});

it('times out the reachability request after 10 seconds', () => {
  createDeviceNetwork('https://portico.test');

  expect(configure).toHaveBeenLastCalledWith(
    expect.objectContaining({reachabilityRequestTimeout: 10_000}),
  );
});

it.each([
  [{isConnected: true, isInternetReachable: true}, true],
  [{isConnected: null, isInternetReachable: null}, true],
  [{isConnected: true, isInternetReachable: false}, false],
  [{isConnected: false, isInternetReachable: null}, false],
])('reports %j as %s', (state, expected) => {
  addEventListener.mockImplementation(onChange => onChange(state));
  const listener = jest.fn();

  createDeviceNetwork('https://portico.test').subscribe(listener);

  expect(listener).toHaveBeenCalledWith(expected);
});

it('reports only changes of connectivity', () => {
  addEventListener.mockImplementation(onChange =>
    [true, true, false, false, true].forEach(isConnected => onChange({isConnected})),
  );
  const listener = jest.fn();

  createDeviceNetwork('https://portico.test').subscribe(listener);

  expect(listener.mock.calls).toEqual([[true], [false], [true]]);
});
