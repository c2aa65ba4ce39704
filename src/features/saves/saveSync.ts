import {isAnyOf} from '@reduxjs/toolkit';

import {type ApiError, getErrorMessage, normalizeError} from '../../api/apiError';
import {baseApi} from '../../api/baseApi';
import {subscribeToActions} from '../../store/listeners';
import type {AppThunk} from '../../store/types';
import {showToast} from '../toasts/toastSlice';
import {isDuplicateArea} from './areaMatching';
import {setConfirmedSaves} from './confirmedSavesSlice';
import {isContentChange} from './isContentChange';
import {applyChanges, getItemName} from './savedItem';
import {
  confirmChange,
  enqueueChange,
  type QueuedChange,
  rejectChange,
  requestSaveChange,
} from './saveQueueSlice';
import {fetchSavedItems, sendChange} from './saveRequests';
import {finishSaveSync, requestSaveRefresh} from './saveSyncSlice';
import {selectQueuedChanges} from './selectors';

const INITIAL_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 60_000;

const {onFocus, onOnline} = baseApi.internalActions;
const isRefreshTrigger = isAnyOf(onFocus, onOnline, requestSaveRefresh, isContentChange);

function rollBackChange(change: QueuedChange, refusal: ApiError): AppThunk {
  return dispatch => {
    const failure = `Couldn’t ${change.isSaved ? 'save' : 'remove'} ${getItemName(change.item)}.`;
    dispatch(rejectChange(change));
    dispatch(showToast({message: `${failure} ${getErrorMessage(refusal)}`}));
  };
}

/**
 * Queues the changes of `userId`, replays them in order, and refreshes the confirmed saves. The
 * steps run one at a time, so a list never overwrites a newer change. Returns the stop function.
 */
export function startSaveSync(userId: string): AppThunk<() => void> {
  return (dispatch, getState, {generateUuid}) => {
    let isRunning = false;
    let isStopped = false;
    let pendingRefreshCount = 1;
    let retryDelayMs = INITIAL_RETRY_DELAY_MS;
    let retryTimeout: ReturnType<typeof setTimeout> | undefined;

    function hasNextStep(): boolean {
      return pendingRefreshCount > 0 || selectQueuedChanges(getState()).length > 0;
    }

    async function refreshConfirmedSaves(): Promise<void> {
      // The response can predate a refresh that is requested while it loads.
      const servedRefreshCount = pendingRefreshCount;
      const items = await dispatch(fetchSavedItems());
      pendingRefreshCount -= servedRefreshCount;
      if (!isStopped) {
        dispatch(setConfirmedSaves(items));
      }
    }

    async function replayChange(change: QueuedChange): Promise<void> {
      const refusal = await dispatch(sendChange(change));
      if (isStopped) {
        return;
      }
      if (refusal === null) {
        dispatch(confirmChange(change));
      } else {
        dispatch(rollBackChange(change, refusal));
      }
    }

    async function runNextStep(): Promise<void> {
      const [change, ...laterChanges] = selectQueuedChanges(getState());
      const laterRemovals = laterChanges.filter(({isSaved}) => !isSaved);
      const {items, isLoaded} = getState().confirmedSaves;
      if (change === undefined || (change.item.kind === 'area' && !isLoaded)) {
        await refreshConfirmedSaves();
      } else if (isDuplicateArea(change, applyChanges(items, laterRemovals))) {
        dispatch(rejectChange(change));
      } else {
        await replayChange(change);
      }
    }

    async function synchronizeSaves(): Promise<void> {
      if (isRunning) {
        return;
      }
      isRunning = true;
      clearTimeout(retryTimeout);
      let error: ApiError | undefined;
      while (!isStopped && !error && hasNextStep()) {
        error = await runNextStep().then(() => undefined, normalizeError);
      }
      isRunning = false;
      if (isStopped) {
        return;
      }
      retryTimeout = error && setTimeout(synchronizeSaves, retryDelayMs);
      retryDelayMs = error
        ? Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS)
        : INITIAL_RETRY_DELAY_MS;
      dispatch(finishSaveSync(error));
    }

    const unsubscribe = dispatch(
      subscribeToActions(action => {
        if (requestSaveChange.match(action)) {
          dispatch(enqueueChange({...action.payload, id: generateUuid(), userId}));
          synchronizeSaves();
        } else if (isRefreshTrigger(action)) {
          pendingRefreshCount += 1;
          retryDelayMs = INITIAL_RETRY_DELAY_MS;
          synchronizeSaves();
        }
      }),
    );
    synchronizeSaves();

    return () => {
      isStopped = true;
      clearTimeout(retryTimeout);
      unsubscribe();
    };
  };
}
