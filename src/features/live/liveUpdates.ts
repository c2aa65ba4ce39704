import {createAction, isAnyOf} from '@reduxjs/toolkit';
import {secondsToMilliseconds} from 'date-fns';

import {baseApi} from '../../api/baseApi';
import type {LiveTopic} from '../../api/generated';
import {REQUEST_TIMEOUT_MS} from '../../api/httpClient';
import type {LiveEvent} from '../../services/liveConnection';
import {subscribeToActions} from '../../store/listeners';
import type {AppThunk} from '../../store/types';
import {startSession} from '../session/sessionSlice';

const UNAUTHENTICATED_CLOSE_CODE = 4401;
const INITIAL_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30_000;
const MAX_MISSED_HEARTBEAT_COUNT = 2;

const {invalidateTags} = baseApi.util;
const {onFocus, onOnline} = baseApi.internalActions;

const TAGS_BY_TOPIC: Record<LiveTopic, Parameters<typeof invalidateTags>[0]> = {
  feed: ['Feed'],
  claim: ['Claim', 'Me', 'Venue'],
};

/** A suspension or a network change can end a socket without a close event. */
const isReconnectTrigger = isAnyOf(onFocus, onOnline, startSession);

export const confirmLiveConnection = createAction('live/confirmConnection');

/** The jitter spreads the clients' reconnections after a server restart. */
function getReconnectDelayMs(failureCount: number): number {
  const delayMs = Math.min(INITIAL_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
  return (delayMs * (1 + Math.random())) / 2;
}

/** Keeps the live connection open, and refetches what it reports. Returns the stop function. */
export function startLiveUpdates(): AppThunk<() => void> {
  return (dispatch, _getState, {liveConnection, tokenStore, crashReporter}) => {
    let isStopped = false;
    let failureCount = 0;
    let idleTimeoutMs = REQUEST_TIMEOUT_MS;
    /** The deadline of the next frame while a socket exists, and otherwise the next attempt. */
    let timer: ReturnType<typeof setTimeout> | undefined;

    function restartTimer(callback: () => void, delayMs: number): void {
      clearTimeout(timer);
      timer = setTimeout(callback, delayMs);
    }

    function openConnection(): void {
      liveConnection.close();
      restartTimer(scheduleReconnection, REQUEST_TIMEOUT_MS);
      tokenStore.getToken().then(token => {
        if (!isStopped && token !== null) {
          liveConnection.open(token);
        }
      }, crashReporter.captureError);
    }

    function scheduleReconnection(): void {
      liveConnection.close();
      restartTimer(openConnection, getReconnectDelayMs(failureCount));
      failureCount += 1;
    }

    function handleClose(code: number): void {
      if (code === UNAUTHENTICATED_CLOSE_CODE) {
        clearTimeout(timer);
        // The refetch receives a 401, which renews or ends the session.
        dispatch(invalidateTags(['Me']));
      } else {
        scheduleReconnection();
      }
    }

    function handleReady(heartbeatIntervalSeconds: number): void {
      idleTimeoutMs = secondsToMilliseconds(heartbeatIntervalSeconds) * MAX_MISSED_HEARTBEAT_COUNT;
      // `Venue` covers every search, which is too costly to repeat without an outage.
      dispatch(invalidateTags(['Feed', 'Claim', 'Me', failureCount > 0 ? 'Venue' : null]));
      dispatch(confirmLiveConnection());
      failureCount = 0;
    }

    function handleEvent(event: LiveEvent): void {
      if (event.type === 'close') {
        handleClose(event.code);
        return;
      }
      if (event.type === 'ready') {
        handleReady(event.heartbeatIntervalSeconds);
      } else if (event.type === 'update') {
        dispatch(invalidateTags(event.topics.flatMap(topic => TAGS_BY_TOPIC[topic])));
      }
      restartTimer(scheduleReconnection, idleTimeoutMs);
    }

    const unsubscribeFromEvents = liveConnection.subscribe(handleEvent);
    const unsubscribeFromActions = dispatch(
      subscribeToActions(action => {
        if (isReconnectTrigger(action)) {
          openConnection();
        }
      }),
    );
    openConnection();

    return () => {
      isStopped = true;
      clearTimeout(timer);
      unsubscribeFromActions();
      unsubscribeFromEvents();
      liveConnection.close();
    };
  };
}
