import type {LiveConnection} from '../liveConnection';
import type {PushService} from '../push';

/** Receives pushes over `liveConnection`, so it needs no vendor, and a closed app receives none. */
export function createLivePushService(liveConnection: LiveConnection): PushService {
  return {
    register: async token => liveConnection.setPushToken(token),
    unregister: async () => liveConnection.setPushToken(null),
    onMessage: handler =>
      liveConnection.subscribe(event => {
        if (event.type === 'push') {
          handler(event.payload);
        }
      }),
  };
}
