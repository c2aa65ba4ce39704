import type {AppThunk} from '../../store/types';
import {selectCurrentUser} from '../session/sessionSlice';
import {openSignInPrompt} from '../session/signInPromptSlice';
import {showToast} from '../toasts/toastSlice';
import {getItemKey, getItemName, type Saveable} from './savedItem';
import {requestSaveChange} from './saveQueueSlice';
import {selectSavedItemsByKey} from './selectors';

/** Saves now, or after Sign in. */
export function saveItem(saveable: Saveable): AppThunk {
  return (dispatch, getState) => {
    const action = requestSaveChange({item: {...saveable, savedAt: Date.now()}, isSaved: true});
    if (selectCurrentUser(getState()) === null) {
      const reason = `Sign in to save\n${getItemName(saveable)}`;
      dispatch(openSignInPrompt({reason, pendingAction: action}));
    } else {
      dispatch(action);
    }
  };
}

/** Removes a saved item, and offers Undo. */
export function removeItem(saveable: Saveable): AppThunk {
  return (dispatch, getState) => {
    const item = selectSavedItemsByKey(getState()).get(getItemKey(saveable));
    if (item !== undefined) {
      const undoAction = requestSaveChange({item, isSaved: true});
      dispatch(requestSaveChange({item, isSaved: false}));
      dispatch(showToast({message: `Removed ${getItemName(item)}`, undoAction}));
    }
  };
}
