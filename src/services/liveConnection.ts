import type {LiveFrames} from '../api/generated';

export type LiveEvent = LiveFrames['server'] | {type: 'close'; code: number};

/** At most one socket to the server's `/live`. The caller decides when to reconnect. */
export interface LiveConnection {
  /** Replaces the current socket, if any. */
  open(sessionToken: string): void;
  /** Emits no `close` event. */
  close(): void;
  /** Sets the token whose push frames the socket receives. */
  setPushToken(pushToken: string | null): void;
  /** Returns the unsubscribe function. */
  subscribe(listener: (event: LiveEvent) => void): () => void;
}
