import {isApiError} from '../../api/apiError';
import {generatedApi} from '../../api/generated';
import type {Coordinates} from '../../services/location';
import type {AppThunk} from '../../store/types';
import {showToast} from '../toasts/toastSlice';
import {type AreaSelection, setDeviceArea} from './areaSlice';
import {getDistanceMiles} from './distance';
import {roundCoordinates} from './roundCoordinates';

const FALLBACK_LABEL = 'Near you';
const MIN_MOVE_MILES = 0.25;

export type LocationProblem = 'denied' | 'unavailable' | 'outsideUk';

function fetchAreaAt(
  point: Coordinates,
): AppThunk<Promise<AreaSelection | 'outsideUk' | 'failed'>> {
  return async dispatch => {
    const {data, error} = await dispatch(
      generatedApi.endpoints.getNearestPlace.initiate(point, {subscribe: false}),
    );
    if (data !== undefined) {
      return {...point, label: data.label};
    }
    return isApiError(error) && error.code === 'outside_uk' ? 'outsideUk' : 'failed';
  };
}

/** Keeps an area that contains `point`, because the cache holds results only for its centre. */
function setDeviceAreaOffline(point: Coordinates): AppThunk {
  return (dispatch, getState) => {
    const {activeArea} = getState().area;
    if (activeArea !== null && getDistanceMiles(activeArea, point) <= activeArea.radiusMiles) {
      dispatch(setDeviceArea(activeArea));
      dispatch(showToast({message: 'No connection, so we’ve kept your last area.'}));
    } else {
      dispatch(setDeviceArea({...point, label: FALLBACK_LABEL}));
    }
  };
}

/** Moves the active area to the device, prompting if necessary. Resolves to null on success. */
export function locateDevice(): AppThunk<Promise<LocationProblem | null>> {
  return async (dispatch, getState, {location}) => {
    const previousArea = getState().area.activeArea;
    const result = await location.getCurrentLocation();
    if (result.status !== 'located') {
      return result.status;
    }
    const point = roundCoordinates(result.coordinates);
    const area = await dispatch(fetchAreaAt(point));
    if (area === 'outsideUk') {
      return area;
    }
    // A position can take seconds, during which the user can select another area.
    const {activeArea, followsDevice} = getState().area;
    const isSamePoint =
      activeArea?.lat === previousArea?.lat && activeArea?.lng === previousArea?.lng;
    if (followsDevice || isSamePoint) {
      dispatch(area === 'failed' ? setDeviceAreaOffline(point) : setDeviceArea(area));
    }
    return null;
  };
}

/**
 * Moves an area that follows the device, without a prompt. It stays when the server does not
 * answer, because the cache holds results only for the current point.
 */
export function refreshDeviceArea(): AppThunk<Promise<void>> {
  return async (dispatch, getState, {location}) => {
    const {activeArea, followsDevice} = getState().area;
    if (activeArea === null || !followsDevice) {
      return;
    }
    const result = await location.getLocationIfPermitted();
    if (
      result.status !== 'located' ||
      getDistanceMiles(activeArea, result.coordinates) < MIN_MOVE_MILES
    ) {
      return;
    }
    const area = await dispatch(fetchAreaAt(roundCoordinates(result.coordinates)));
    if (typeof area === 'object' && getState().area.followsDevice) {
      dispatch(setDeviceArea(area));
    }
  };
}
