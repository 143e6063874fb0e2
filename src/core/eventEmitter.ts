export interface EventEmitter<Event> {
  /** Returns a function that removes the listener. */
  subscribe(listener: (event: Event) => void): () => void;
  emit(event: Event): void;
}

export function createEventEmitter<Event>(): EventEmitter<Event> {
  const listeners = new Set<(event: Event) => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emit: event => listeners.forEach(listener => listener(event)),
  };
}
