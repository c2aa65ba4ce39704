import {useState} from 'react';

import {useAppDispatch} from '../../store/hooks';
import {locateDevice, type LocationProblem} from './locateDevice';

interface DeviceLocator {
  isLocating: boolean;
  /** Resolves to null once the active area is at the device. */
  moveAreaToDevice: () => Promise<LocationProblem | null>;
}

export function useDeviceLocator(): DeviceLocator {
  const dispatch = useAppDispatch();
  const [isLocating, setIsLocating] = useState(false);
  return {
    isLocating,
    moveAreaToDevice() {
      setIsLocating(true);
      return dispatch(locateDevice()).finally(() => setIsLocating(false));
    },
  };
}
