import {generatedApi, type PlaceResponse} from '../../api/generated';
import type {AppThunk} from '../../store/types';

/** Searches for `text` itself, because the matches in view can be those of an earlier keystroke. */
export function findBestPlace(text: string): AppThunk<Promise<PlaceResponse | undefined>> {
  return async dispatch => {
    const q = text.trim();
    if (q === '') {
      return undefined;
    }
    const {data} = await dispatch(
      generatedApi.endpoints.searchPlaces.initiate({q}, {subscribe: false}),
    );
    // "Dublin" must not select the Suffolk hamlet that is listed below the notice.
    return data?.outsideUk ? undefined : data?.items[0];
  };
}
