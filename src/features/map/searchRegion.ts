import {getErrorMessage} from '../../api/apiError';
import {generatedApi} from '../../api/generated';
import type {MapRegion} from '../../services/map';
import type {AppThunk} from '../../store/types';
import {selectActiveArea, setActiveArea} from '../area/areaSlice';
import {showToast} from '../toasts/toastSlice';
import {getCircleOf} from './regions';

/** Makes `region` the active area. On an error, such as a point outside the UK, the area stays. */
export function searchRegion(region: MapRegion): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const previousArea = selectActiveArea(getState());
    const {radiusMiles, ...point} = getCircleOf(region);
    const {data: place, error} = await dispatch(
      generatedApi.endpoints.getNearestPlace.initiate(point, {subscribe: false}),
    );
    if (selectActiveArea(getState()) !== previousArea) {
      return;
    }
    dispatch(
      place === undefined
        ? showToast({message: getErrorMessage(error)})
        : setActiveArea({...point, radiusMiles, label: place.label}),
    );
  };
}
