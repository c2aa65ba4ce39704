interface ListenerSet<Value> {
  subscribe(listener: (value: Value) => void): () => void;
  emit(value: Value): void;
}

export function createListenerSet<Value>(): ListenerSet<Value> {
  const listeners = new Set<(value: Value) => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emit(value) {
      listeners.forEach(listener => listener(value));
    },
  };
}
