import {skipToken} from '@reduxjs/toolkit/query';

import {type ApiError, normalizeError} from '../../api/apiError';
import type {FeedItemResponse, PushPayload} from '../../api/generated';
import {UNTRACKED_MUTATION} from '../../api/requestOptions';
import {subscribeToActions} from '../../store/listeners';
import type {AppThunk, RootState} from '../../store/types';
import {selectCurrentUserId} from '../session/sessionSlice';
import {showToast} from '../toasts/toastSlice';
import {feedApi} from './feedApi';
import {addReadMarks, removeReadMarks, selectPendingReadIds} from './readMarksSlice';

const {listFeedPages, markFeedRead} = feedApi.endpoints;

const MAX_MARKED_ITEM_COUNT = 500;
const MARK_ALL_REQUEST = {ids: undefined};

function selectLoadedItems(state: RootState): FeedItemResponse[] {
  const feed = listFeedPages.select(selectCurrentUserId(state) ?? skipToken)(state).data;
  return feed?.pages.flatMap(page => page.items) ?? [];
}

/** Marks the loaded items in `ids`, or else every item. */
function markLoadedItemsRead(userId: string, ids: string[] | undefined): AppThunk {
  return feedApi.util.updateQueryData('listFeedPages', userId, ({pages}) => {
    const markedItems = pages
      .flatMap(page => page.items)
      .filter(item => !item.read && (ids?.includes(item.id) ?? true));
    for (const item of markedItems) {
      item.read = true;
    }
    for (const page of pages) {
      page.unreadCount = ids ? Math.max(0, page.unreadCount - markedItems.length) : 0;
    }
  });
}

/** Keeps `ids` pending until the server answers. Resolves to any error. */
function sendReadMarks(
  ids: string[],
  feedReadRequest: {ids?: string[]} = {ids},
): AppThunk<Promise<ApiError | undefined>> {
  return async (dispatch, getState) => {
    const userId = selectCurrentUserId(getState());
    if (userId === null) {
      return undefined;
    }
    dispatch(addReadMarks({userId, ids}));
    dispatch(markLoadedItemsRead(userId, feedReadRequest.ids));
    const result = await dispatch(markFeedRead.initiate({feedReadRequest}, UNTRACKED_MUTATION));
    const error = result.error && normalizeError(result.error);
    if (!error?.isTransient && error?.status !== 401) {
      dispatch(removeReadMarks({userId, ids}));
    }
    if (error === undefined && listFeedPages.select(userId)(getState()).isLoading) {
      // The response in flight can predate the marks.
      dispatch(feedApi.util.invalidateTags(['Feed']));
    }
    return error;
  };
}

function resendReadMarks(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const ids = [...selectPendingReadIds(getState())].slice(0, MAX_MARKED_ITEM_COUNT);
    if (ids.length > 0 && (await dispatch(sendReadMarks(ids))) === undefined) {
      // A reconnection starts several refetches, and one that predates the marks can finish last.
      dispatch(feedApi.util.invalidateTags(['Feed']));
    }
  };
}

/** Resends the marks whenever the feed loads, which proves a connection. Returns the stop function. */
export function watchPendingReadMarks(): AppThunk<() => void> {
  return dispatch =>
    dispatch(
      subscribeToActions(action => {
        if (listFeedPages.matchFulfilled(action)) {
          dispatch(resendReadMarks());
        }
      }),
    );
}

/** A retry marks only `listedItems`, since newer items can arrive before it. */
export function markAllItemsRead(
  listedItems: readonly FeedItemResponse[],
): AppThunk<Promise<void>> {
  return async dispatch => {
    const unreadIds = listedItems.filter(item => !item.read).map(item => item.id);
    const error = await dispatch(sendReadMarks(unreadIds, MARK_ALL_REQUEST));
    if (error?.isTransient) {
      dispatch(showToast({message: 'We’ll mark these as read once we can reach Portico.'}));
    }
  };
}

export function markItemRead(item: FeedItemResponse): AppThunk {
  return dispatch => {
    if (!item.read) {
      dispatch(sendReadMarks([item.id]));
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
