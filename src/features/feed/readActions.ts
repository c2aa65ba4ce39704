import {isAnyOf} from '@reduxjs/toolkit';
import {skipToken} from '@reduxjs/toolkit/query';

import {type ApiError, normalizeError} from '../../api/apiError';
import type {FeedItemResponse, PushPayload} from '../../api/generated';
import {UNTRACKED_MUTATION} from '../../api/requestOptions';
import {waitForAction} from '../../store/listeners';
import type {AppThunk, RootState} from '../../store/types';
import {isSessionEnd, selectCurrentUserId} from '../session/sessionSlice';
import {showToast} from '../toasts/toastSlice';
import {feedApi} from './feedApi';

const {listFeedPages, markFeedRead} = feedApi.endpoints;

const MAX_MARKED_ITEM_COUNT = 500;

function selectLoadedItems(state: RootState): FeedItemResponse[] {
  const feed = listFeedPages.select(selectCurrentUserId(state) ?? skipToken)(state).data;
  return feed?.pages.flatMap(page => page.items) ?? [];
}

/** Optimistically marks the unread items in `ids`, or else every item. Resolves to any error. */
function sendReadRequest(ids?: string[]): AppThunk<Promise<ApiError | undefined>> {
  return async (dispatch, getState) => {
    const userId = selectCurrentUserId(getState());
    if (userId === null) {
      return undefined;
    }
    dispatch(
      feedApi.util.updateQueryData('listFeedPages', userId, ({pages}) => {
        for (const page of pages) {
          page.unreadCount = ids ? Math.max(0, page.unreadCount - ids.length) : 0;
          for (const item of page.items) {
            item.read ||= ids?.includes(item.id) ?? true;
          }
        }
      }),
    );
    const {error} = await dispatch(
      markFeedRead.initiate({feedReadRequest: {ids}}, UNTRACKED_MUTATION),
    );
    return error && normalizeError(error);
  };
}

/** Resends `ids` when the feed next loads, which both proves a connection and resets the marks. */
function resendReadMarks(ids: string[]): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const action = await dispatch(
      waitForAction(isAnyOf(listFeedPages.matchFulfilled, isSessionEnd)),
    );
    const readIds = selectLoadedItems(getState())
      .filter(item => item.read)
      .map(item => item.id);
    const unreadIds = ids.filter(id => !readIds.includes(id));
    if (!isSessionEnd(action) && unreadIds.length > 0) {
      await dispatch(markIdsRead(unreadIds));
      // A reconnection starts several refetches, and one that predates the marks can finish last.
      dispatch(feedApi.util.invalidateTags(['Feed']));
    }
  };
}

function markIdsRead(ids: string[]): AppThunk<Promise<void>> {
  return async dispatch => {
    const error = await dispatch(sendReadRequest(ids));
    if (error?.isTransient) {
      await dispatch(resendReadMarks(ids));
    }
  };
}

/** A retry marks only `listedItems`, since newer items can arrive before it. */
export function markAllItemsRead(
  listedItems: readonly FeedItemResponse[],
): AppThunk<Promise<void>> {
  return async dispatch => {
    const error = await dispatch(sendReadRequest());
    if (error?.isTransient) {
      dispatch(showToast({message: 'We’ll mark these as read once we can reach Portico.'}));
      const unreadIds = listedItems.filter(item => !item.read).map(item => item.id);
      await dispatch(resendReadMarks(unreadIds.slice(0, MAX_MARKED_ITEM_COUNT)));
    }
  };
}

export function markItemRead(item: FeedItemResponse): AppThunk {
  return dispatch => {
    if (!item.read) {
      dispatch(markIdsRead([item.id]));
    }
  };
}

/** One payload goes to every recipient, so it names the post and not the user's feed item. */
export function markPushRead({venueId, eventId, body}: PushPayload): AppThunk {
  return (dispatch, getState) => {
    const matchingItem = selectLoadedItems(getState()).find(item =>
      eventId === null
        ? item.venueId === venueId && item.message?.text === body
        : item.event?.id === eventId,
    );
    if (matchingItem !== undefined) {
      dispatch(markItemRead(matchingItem));
    }
  };
}
