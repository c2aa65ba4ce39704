import {useSyncExternalStore} from 'react';
import {AppState} from 'react-native';

import {getUkDateTime, type UkDateTime} from './ukTime';

const MINUTE_MS = 60_000;

// Shared by every row: the time zone conversion is slow on Hermes.
let snapshot: {minuteIndex: number; now: UkDateTime} | undefined;

function getSnapshot(): UkDateTime {
  const minuteIndex = Math.floor(Date.now() / MINUTE_MS);
  if (snapshot?.minuteIndex !== minuteIndex) {
    snapshot = {minuteIndex, now: getUkDateTime(minuteIndex * MINUTE_MS)};
  }
  return snapshot.now;
}

function subscribeToMinutes(listener: () => void): () => void {
  function scheduleTick(): ReturnType<typeof setTimeout> {
    return setTimeout(
      () => {
        listener();
        timeout = scheduleTick();
      },
      MINUTE_MS - (Date.now() % MINUTE_MS),
    );
  }

  let timeout = scheduleTick();
  // Timers pause in the background.
  const appStateSubscription = AppState.addEventListener('change', listener);
  return () => {
    clearTimeout(timeout);
    appStateSubscription.remove();
  };
}

/** The UK's date and time, whatever the device's time zone. Updates every minute. */
export function useUkNow(): UkDateTime {
  return useSyncExternalStore(subscribeToMinutes, getSnapshot);
}
