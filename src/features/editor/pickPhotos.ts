import type {PickedPhoto} from '../../services/photoPicker';
import type {AppThunk} from '../../store/types';
import {showToast} from '../toasts/toastSlice';

/** Resolves to an empty list if the user cancels or the photo library fails. */
export function pickPhotos(maxCount: number): AppThunk<Promise<PickedPhoto[]>> {
  return async (dispatch, _getState, {photoPicker, crashReporter}) => {
    try {
      return await photoPicker.pickPhotos(maxCount);
    } catch (error) {
      crashReporter.captureError(error);
      dispatch(showToast({message: 'We couldn’t open your photos. Try again.'}));
      return [];
    }
  };
}
