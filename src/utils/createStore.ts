/** An observable value in the shape that `useSyncExternalStore` takes. */
export function createStore<Value>(initialValue: Value) {
  const listeners = new Set<() => void>();
  let value = initialValue;

  return {
    get: () => value,
    set(nextValue: Value) {
      if (nextValue === value) return;
      value = nextValue;
      listeners.forEach(listener => listener());
    },
    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
