/** A value that lives outside React. `useSyncExternalStore` takes its `subscribe` and `get`. */
export type Observable<Value> = {
  get(): Value;
  subscribe(listener: () => void): () => void;
};

export function createObservable<Value>(
  first: Value,
): Observable<Value> & { set(next: Value): void } {
  const listeners = new Set<() => void>();
  let value = first;

  return {
    get: () => value,
    set(next) {
      value = next;
      for (const listener of listeners) listener();
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
