import {generatedApi} from '../../api/generated';
import {UNTRACKED_MUTATION} from '../../api/requestOptions';
import {subscribeToActions} from '../../store/listeners';
import type {AppThunk} from '../../store/types';
import {confirmLiveConnection} from '../live/liveUpdates';
import {startSession} from '../session/sessionSlice';
import {showPushBanner} from './pushBannerSlice';

const {registerPushToken} = generatedApi.endpoints;

/**
 * Registers this device's push token, and shows each push. Returns the stop function. The server
 * deletes the token with its session, so stopping sends no request.
 */
export function startPushNotifications(): AppThunk<() => void> {
  return (dispatch, _getState, {push, getPushToken, crashReporter}) => {
    let isStopped = false;
    let hasFailed = false;

    async function sendToken(): Promise<void> {
      const token = await getPushToken();
      if (isStopped) {
        return;
      }
      const request = registerPushToken.initiate({pushTokenCreate: {token}}, UNTRACKED_MUTATION);
      const [{error}] = await Promise.all([dispatch(request), push.register(token)]);
      hasFailed = error !== undefined;
    }

    function registerDevice(): void {
      hasFailed = false;
      sendToken().catch(error => {
        hasFailed = true;
        crashReporter.captureError(error);
      });
    }

    const unsubscribeFromPushes = push.onMessage(payload => dispatch(showPushBanner(payload)));
    const unsubscribeFromActions = dispatch(
      subscribeToActions(action => {
        if (startSession.match(action) || (hasFailed && confirmLiveConnection.match(action))) {
          registerDevice();
        }
      }),
    );
    registerDevice();

    return () => {
      isStopped = true;
      unsubscribeFromActions();
      unsubscribeFromPushes();
      push.unregister().catch(crashReporter.captureError);
    };
  };
}
