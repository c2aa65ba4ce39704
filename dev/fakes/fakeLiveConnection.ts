import type {LiveConnection, LiveEvent} from '../../src/services/liveConnection';
import {createListenerSet} from './createListenerSet';

export const READY_EVENT: LiveEvent = {type: 'ready', heartbeatIntervalSeconds: 25};

export interface FakeLiveConnection extends LiveConnection {
  /** Null while closed. */
  sessionToken: string | null;
  pushToken: string | null;
  openCount: number;
  /** The response to each `open`. Null never responds. */
  firstEvent: LiveEvent | null;
  /** Delivers `event` if the connection is open. */
  emitEvent(event: LiveEvent): void;
}

export function createFakeLiveConnection(): FakeLiveConnection {
  const {subscribe, emit} = createListenerSet<LiveEvent>();
  const connection: FakeLiveConnection = {
    sessionToken: null,
    pushToken: null,
    openCount: 0,
    firstEvent: READY_EVENT,
    subscribe,
    open(sessionToken) {
      connection.sessionToken = sessionToken;
      connection.openCount += 1;
      if (connection.firstEvent !== null) {
        emit(connection.firstEvent);
      }
    },
    close() {
      connection.sessionToken = null;
    },
    setPushToken(pushToken) {
      connection.pushToken = pushToken;
    },
    emitEvent(event) {
      if (connection.sessionToken !== null) {
        emit(event);
      }
    },
  };
  return connection;
}
