import {useWindowDimensions} from 'react-native';

import {useFontScale} from './useFontScale';

const MIN_REGULAR_WIDTH = 360;

/** True in a window that is narrow for the size of its text. */
export function useIsCompactLayout(): boolean {
  return useWindowDimensions().width < MIN_REGULAR_WIDTH * useFontScale();
}
