import type {LiveAuthFrame} from '../../api/generated';
import type {LiveConnection, LiveEvent} from '../liveConnection';

export function createWebSocketConnection(apiBaseUrl: string): LiveConnection {
  const url = `${apiBaseUrl.replace(/^http/, 'ws').replace(/\/$/, '')}/live`;
  const listeners = new Set<(event: LiveEvent) => void>();
  let current: {socket: WebSocket; sessionToken: string} | null = null;
  let pushToken: string | null = null;

  function emitEvent(event: LiveEvent): void {
    listeners.forEach(listener => listener(event));
  }

  function closeSocket(): void {
    if (current !== null) {
      const {socket} = current;
      current = null;
      socket.onopen = socket.onmessage = socket.onclose = null;
      socket.close();
    }
  }

  function openSocket(sessionToken: string): void {
    closeSocket();
    const socket = new WebSocket(url);
    current = {socket, sessionToken};
    socket.onopen = () => {
      // The tokens travel in a frame, because proxies log URLs.
      const frame: LiveAuthFrame = {token: sessionToken, pushToken};
      socket.send(JSON.stringify(frame));
    };
    socket.onmessage = ({data}) => emitEvent(JSON.parse(data));
    socket.onclose = ({code}) => emitEvent({type: 'close', code});
  }

  return {
    open: openSocket,
    close: closeSocket,
    setPushToken(token) {
      pushToken = token;
      // The server reads only the first frame, which an open socket has already sent.
      if (current?.socket.readyState === WebSocket.OPEN) {
        openSocket(current.sessionToken);
      }
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
