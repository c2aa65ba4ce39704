import type {NetworkService} from '../../src/services/network';
import {createListenerSet} from './createListenerSet';

export interface FakeNetwork extends NetworkService {
  readonly isConnected: boolean;
  setConnected(isConnected: boolean): void;
}

export function createFakeNetwork(): FakeNetwork {
  const listeners = createListenerSet<boolean>();

  const network = {
    isConnected: true,
    subscribe(listener: (isConnected: boolean) => void) {
      listener(network.isConnected);
      return listeners.subscribe(listener);
    },
    setConnected(isConnected: boolean) {
      network.isConnected = isConnected;
      listeners.emit(isConnected);
    },
  };
  return network;
}
