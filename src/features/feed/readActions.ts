import {getErrorMessage} from '../../api/apiError';
import type {FeedItemResponse, PushPayload} from '../../api/generated';
import {UNTRACKED_MUTATION} from '../../api/requestOptions';
import type {AppThunk} from '../../store/types';
import {selectCurrentUserId} from '../session/sessionSlice';
import {showToast} from '../toasts/toastSlice';
import {feedApi} from './feedApi';

const {listFeedPages, markFeedRead} = feedApi.endpoints;

/** Optimistically marks the unread items in `ids`, or else every item. Rejects with an `ApiError`. */
function sendReadRequest(ids?: string[]): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const userId = selectCurrentUserId(getState());
    if (userId === null) {
      return;
    }
    const patch = dispatch(
      feedApi.util.updateQueryData('listFeedPages', userId, ({pages}) => {
        for (const page of pages) {
          page.unreadCount = ids ? Math.max(0, page.unreadCount - ids.length) : 0;
          for (const item of page.items) {
            item.read ||= ids?.includes(item.id) ?? true;
          }
        }
      }),
    );
    try {
      await dispatch(markFeedRead.initiate({feedReadRequest: {ids}}, UNTRACKED_MUTATION)).unwrap();
    } catch (error) {
      patch.undo();
      throw error;
    }
  };
}

export function markAllItemsRead(): AppThunk {
  return dispatch => {
    dispatch(sendReadRequest()).catch(error =>
      dispatch(showToast({message: `Couldn’t mark these as read. ${getErrorMessage(error)}`})),
    );
  };
}

export function markItemRead(item: FeedItemResponse): AppThunk {
  return dispatch => {
    if (!item.read) {
      // The user asked only to open the item, so a failure just leaves it unread.
      dispatch(sendReadRequest([item.id])).catch(() => undefined);
    }
  };
}

/** One payload goes to every recipient, so it names the post and not the user's feed item. */
export function markPushRead({venueId, eventId, body}: PushPayload): AppThunk {
  return (dispatch, getState) => {
    const userId = selectCurrentUserId(getState());
    const feed = userId === null ? undefined : listFeedPages.select(userId)(getState()).data;
    const matchingItem = feed?.pages[0]?.items.find(item =>
      eventId === null
        ? item.venueId === venueId && item.message?.text === body
        : item.event?.id === eventId,
    );
    if (matchingItem !== undefined) {
      dispatch(markItemRead(matchingItem));
    }
  };
}
