interface ListenerSet<TValue> {
  /** Returns a function that removes `listener`. */
  addListener(listener: (value: TValue) => void): () => void;
  notifyListeners(value: TValue): void;
}

export function createListenerSet<TValue = void>(): ListenerSet<TValue> {
  const listeners = new Set<(value: TValue) => void>();
  return {
    addListener(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    notifyListeners: value => [...listeners].forEach(listener => listener(value))
  };
}
