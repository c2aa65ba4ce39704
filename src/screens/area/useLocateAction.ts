import {useDeviceLocator} from '../../features/area/useDeviceLocator';
import {useAppNavigation} from '../../navigation/routes';

/** Moves the area to the device, or opens the Area picker with the reason that it could not. */
export function useLocateAction(): {isLocating: boolean; locateDevice: () => Promise<void>} {
  const navigation = useAppNavigation();
  const {isLocating, moveAreaToDevice} = useDeviceLocator();
  return {
    isLocating,
    async locateDevice() {
      const locationProblem = await moveAreaToDevice();
      if (locationProblem !== null && navigation.isFocused()) {
        navigation.navigate('AreaPicker', {locationProblem});
      }
    },
  };
}
