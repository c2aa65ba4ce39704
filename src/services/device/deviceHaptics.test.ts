import {impactAsync} from 'expo-haptics';

import {deviceHaptics} from './deviceHaptics';

jest.mock('expo-haptics', () => ({...jest.requireActual('expo-haptics'), impactAsync: jest.fn()}));

it('handles the rejection on a device without haptics', () => {
  const rejection = Promise.reject(new Error('Haptics are unavailable'));
  jest.spyOn(rejection, 'catch');
  impactAsync.mockReturnValue(rejection);

  deviceHaptics.playImpact();

  expect(rejection.catch).toHaveBeenCalledTimes(1);
});
