export function createListenerSet<TEvent>() {
  const listeners = new Set<(event: TEvent) => void>();

  return {
    addListener(listener: (event: TEvent) => void) {
      listeners.add(listener);

      return () => void listeners.delete(listener);
    },
    emitEvent: (event: TEvent) => [...listeners].forEach(listener => listener(event)),
    removeAllListeners: () => listeners.clear(),
    countListeners: () => listeners.size
  };
}
