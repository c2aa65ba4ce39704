import {createLivePushService} from './livePushService';
import {createWebSocketConnection} from './webSocketConnection';

let sockets;
let connection;

class FakeWebSocket {
  static OPEN = 1;
  readyState = 0;
  send = jest.fn();

  constructor(url) {
    this.url = url;
    sockets.push(this);
  }

  completeHandshake() {
    this.readyState = FakeWebSocket.OPEN;
    this.onopen();
  }

  close() {
    this.onclose?.({code: 1000});
  }
}

beforeEach(() => {
  sockets = [];
  globalThis.WebSocket = FakeWebSocket;
  connection = createWebSocketConnection('https://portico.example/');
  connection.open('session');
  sockets[0].completeHandshake();
});

it('sends the session token in the first frame, and not in the URL', () => {
  expect(sockets[0].url).toBe('wss://portico.example/live');
  expect(sockets[0].send.mock.calls).toEqual([['{"token":"session","pushToken":null}']]);
});

it('reports the server’s close code', () => {
  const listener = jest.fn();
  connection.subscribe(listener);

  sockets[0].onclose({code: 4401});

  expect(listener.mock.calls).toEqual([[{type: 'close', code: 4401}]]);
});

it('does not report the close of a replaced socket', () => {
  const listener = jest.fn();
  connection.subscribe(listener);

  connection.open('session');

  expect(listener).not.toHaveBeenCalled();
});

it('reconnects to send a push token that is registered late', async () => {
  await createLivePushService(connection).register('device');
  sockets[1].completeHandshake();

  expect(sockets[1].send.mock.calls).toEqual([['{"token":"session","pushToken":"device"}']]);
});

it('passes only push frames to a push handler', () => {
  const handler = jest.fn();
  createLivePushService(connection).onMessage(handler);

  sockets[0].onmessage({data: '{"type":"update","topics":["feed"]}'});
  sockets[0].onmessage({data: '{"type":"push","payload":{"title":"News"}}'});

  expect(handler.mock.calls).toEqual([[{title: 'News'}]]);
});
