import type {PushPayload} from '../../src/api/generated';
import type {PushService} from '../../src/services/push';
import {createListenerSet} from './createListenerSet';

export interface FakePush extends PushService {
  /** Null before `register` and after `unregister`. */
  token: string | null;
  receivedPayloads: PushPayload[];
  /** Records `payload` and passes it to the handlers. */
  emitMessage(payload: PushPayload): void;
}

export function createFakePush(): FakePush {
  const {subscribe, emit} = createListenerSet<PushPayload>();
  const push: FakePush = {
    token: null,
    receivedPayloads: [],
    async register(token) {
      push.token = token;
    },
    async unregister() {
      push.token = null;
    },
    onMessage: subscribe,
    emitMessage(payload) {
      push.receivedPayloads.push(payload);
      emit(payload);
    },
  };
  return push;
}
