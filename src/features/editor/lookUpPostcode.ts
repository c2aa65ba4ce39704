import {generatedApi, type PlaceResponse} from '../../api/generated';
import {UNCACHED_QUERY} from '../../api/requestOptions';
import type {AppThunk} from '../../store/types';
import type {Tone} from '../../theme/colors';

export interface PostcodeLookup {
  place?: PlaceResponse;
  message: string;
  tone: Tone;
}

/** Locates a complete `postcode` or, failing that, its district. */
export function lookUpPostcode(postcode: string): AppThunk<Promise<PostcodeLookup>> {
  return async dispatch => {
    const {data} = await dispatch(
      generatedApi.endpoints.searchPlaces.initiate({q: postcode}, UNCACHED_QUERY),
    );
    if (data === undefined) {
      return {tone: 'warning', message: 'We couldn’t look that up just now. Set the pin by hand.'};
    }
    if (data.outsideUk) {
      return {tone: 'warning', message: 'Only UK places are covered.'};
    }
    const [place] = data.items;
    if (place === undefined) {
      return {
        tone: 'warning',
        message: `We can’t find ${postcode}. Check it, or set the pin by hand.`,
      };
    }
    return place.kind === 'postcode'
      ? {place, tone: 'success', message: `Pin moved to ${place.label}.`}
      : {
          place,
          tone: 'warning',
          message: `Pin moved to the middle of ${place.label}. Move it to the entrance.`,
        };
  };
}
