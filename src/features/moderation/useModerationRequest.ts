import {useState} from 'react';

import {getErrorMessage, normalizeError} from '../../api/apiError';
import {useAppDispatch} from '../../store/hooks';
import {MAX_PHOTO_COUNT} from '../editor/photos';
import {showToast} from '../toasts/toastSlice';

const ALREADY_DECIDED_MESSAGE = 'A moderator has already decided this one. That decision stands.';
const PHOTO_LIMIT_MESSAGE = `This venue already shows ${MAX_PHOTO_COUNT} photos. Hide one first.`;

interface RequestState {
  status: 'idle' | 'pending' | 'succeeded';
  errorMessage?: string;
}

export interface ModerationRequest extends RequestState {
  /** Resolves to false if the request failed and can be repeated. */
  sendRequest: () => Promise<boolean>;
}

/** Resolves to the toast's text. Another moderator's earlier decision is not an error. */
export async function awaitDecision(
  response: Promise<unknown>,
  successMessage: string,
): Promise<string> {
  try {
    await response;
    return successMessage;
  } catch (error) {
    if (normalizeError(error).code === 'already_decided') {
      return ALREADY_DECIDED_MESSAGE;
    }
    throw error;
  }
}

/** Tracks one of a moderator's mutations, and confirms it in a toast. */
export function useModerationRequest(
  startMutation: () => {unwrap: () => Promise<unknown>},
  successMessage: string,
): ModerationRequest {
  const dispatch = useAppDispatch();
  const [state, setState] = useState<RequestState>({status: 'idle'});

  async function sendRequest(): Promise<boolean> {
    setState({status: 'pending'});
    try {
      dispatch(showToast({message: await awaitDecision(startMutation().unwrap(), successMessage)}));
      setState({status: 'succeeded'});
      return true;
    } catch (error) {
      const isPhotoLimit = normalizeError(error).code === 'limit_reached';
      setState({
        status: 'idle',
        errorMessage: isPhotoLimit ? PHOTO_LIMIT_MESSAGE : getErrorMessage(error),
      });
      return false;
    }
  }

  return {...state, sendRequest};
}
