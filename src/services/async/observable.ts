export interface Observable<T> {
  get(): T;
  subscribe(listener: () => void): () => void;
}

interface MutableObservable<T> extends Observable<T> {
  set(value: T): void;
}

/** Holds state outside React, so that the background task can use it with no screen mounted. */
export function createObservable<T>(initialValue: T): MutableObservable<T> {
  let value = initialValue;
  const listeners = new Set<() => void>();
  return {
    get: () => value,
    set(nextValue) {
      if (nextValue === value) return;
      value = nextValue;
      for (const listener of [...listeners]) listener();
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** Calls `listener` when a change in `source` gives `getValue` another result. */
export function subscribeToValue(
  source: Pick<Observable<unknown>, 'subscribe'>,
  getValue: () => unknown,
  listener: () => unknown,
): () => void {
  let previousValue = getValue();
  return source.subscribe(() => {
    const value = getValue();
    if (value === previousValue) return;
    previousValue = value;
    listener();
  });
}

export function subscribeToAll(
  sources: readonly Pick<Observable<unknown>, 'subscribe'>[],
  listener: () => void,
): () => void {
  const unsubscribers = sources.map((source) => source.subscribe(listener));
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
