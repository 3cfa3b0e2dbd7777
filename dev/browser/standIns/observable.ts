import type {Unsubscribe} from '../../../src/shared/ports/clock';

export type Observable<Value> = {
  get(): Value;
  /** Listeners hear only of a different value. */
  set(value: Value): void;
  subscribe(listener: (value: Value) => void): Unsubscribe;
};

export const createObservable = <Value>(initial: Value): Observable<Value> => {
  let current = initial;
  const listeners = new Set<(value: Value) => void>();

  return {
    get: () => current,
    set: value => {
      if (value !== current) {
        current = value;
        listeners.forEach(listener => listener(value));
      }
    },
    subscribe: listener => {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
};
