import {watchPendingReadMarks} from '../features/feed/readActions';
import {startLiveUpdates} from '../features/live/liveUpdates';
import {removeOrphanedResponses} from '../features/offline/responseCache';
import {startPushNotifications} from '../features/push/pushNotifications';
import {watchSavedVenuePages} from '../features/saves/savedVenuePages';
import {startSaveSync} from '../features/saves/saveSync';
import {selectCurrentUserId} from '../features/session/sessionSlice';
import {watchCurrentUser} from '../features/session/watchCurrentUser';
import {subscribeToActions} from './listeners';
import type {AppThunk} from './types';

/** Starts work for a signed-in user, and returns the function that stops it. */
type UserService = (userId: string) => AppThunk<() => void>;

const USER_SERVICES: readonly UserService[] = [
  watchCurrentUser,
  watchSavedVenuePages,
  watchPendingReadMarks,
  startSaveSync,
  startLiveUpdates,
  startPushNotifications,
];

/** Runs `USER_SERVICES` from each sign-in until its session ends. Returns the stop function. */
export function runUserServices(): AppThunk<() => void> {
  return (dispatch, getState) => {
    let activeUserId: string | null = null;
    let stopFunctions: (() => void)[] = [];

    function switchUser(userId: string | null): void {
      if (userId === activeUserId) {
        return;
      }
      activeUserId = userId;
      stopFunctions.forEach(stopService => stopService());
      stopFunctions =
        userId === null ? [] : USER_SERVICES.map(startService => dispatch(startService(userId)));
      dispatch(removeOrphanedResponses());
    }

    const followCurrentUser = (): void => switchUser(selectCurrentUserId(getState()));
    const unsubscribe = dispatch(subscribeToActions(followCurrentUser));
    followCurrentUser();
    return () => {
      unsubscribe();
      switchUser(null);
    };
  };
}
