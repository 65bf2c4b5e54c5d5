interface Listeners<Arguments extends unknown[]> {
  /** Returns the function that removes `listener`. */
  add(listener: (...values: Arguments) => void): () => void;
  notify(...values: Arguments): void;
}

export function createListeners<
  Arguments extends unknown[] = [],
>(): Listeners<Arguments> {
  const listeners = new Set<(...values: Arguments) => void>();
  return {
    add(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    notify(...values) {
      listeners.forEach(listener => listener(...values));
    },
  };
}
