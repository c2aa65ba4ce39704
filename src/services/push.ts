import type {PushPayload} from '../api/generated';

export interface PushService {
  /** Starts receiving the pushes that the server sends to `token`. */
  register(token: string): Promise<void>;
  unregister(): Promise<void>;
  /** Calls `handler` with each push that arrives while the app runs. Returns the unsubscribe function. */
  onMessage(handler: (payload: PushPayload) => void): () => void;
}
