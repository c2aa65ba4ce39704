import '@shopify/flash-list/jestSetup';
import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// A Wednesday, when UK time equals UTC. A test changes it with `jest.setSystemTime`.
const DEFAULT_NOW = new Date('2027-01-13T10:00:00Z');

beforeEach(() => {
  jest.useFakeTimers({now: DEFAULT_NOW});
});
