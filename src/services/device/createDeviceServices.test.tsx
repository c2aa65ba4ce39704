import {render, screen} from '@testing-library/react-native';

import {createDeviceServices} from './createDeviceServices';

jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('@react-native-community/geolocation', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({configure: jest.fn()}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@sentry/react-native', () => ({}));
jest.mock('expo-calendar/legacy', () => ({}));
jest.mock('react-native-image-picker', () => ({}));
jest.mock('react-native-keychain', () => ({}));
jest.mock('react-native-maps', () => ({}));

it('shows a notice in place of the map in a build without a maps key', async () => {
  const {MapView} = createDeviceServices();

  await render(<MapView colorScheme="light" />);

  expect(screen.getByText('Map not available')).toBeOnTheScreen();
});
