import type {FakeServices} from '../fakes/createFakeServices';
import type {InMemoryApi} from './createInMemoryApi';

/** Sends the update frames and pushes of `api` to one device's fakes. */
export function forwardDeliveries(
  api: InMemoryApi,
  {liveConnection, push}: Pick<FakeServices, 'liveConnection' | 'push'>,
): void {
  api.subscribeToDeliveries(({user, payload}) => {
    const sessions = api.database.sessions.filter(session => session.userId === user.id);
    if (sessions.some(session => session.token === liveConnection.sessionToken)) {
      liveConnection.emitEvent({type: 'update', topics: ['feed']});
    }
    if (user.notificationsOn && sessions.some(session => session.pushToken === push.token)) {
      push.emitMessage(payload);
    }
  });
}
