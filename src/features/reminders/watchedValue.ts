import type {Unsubscribe} from '../../shared/ports/clock';

export type WatchedValue<Value> = {
  get(): Value;
  set(value: Value): void;
  subscribe(listener: () => void): Unsubscribe;
};

export const watchedValue = <Value>(initial: Value): WatchedValue<Value> => {
  let current = initial;
  const listeners = new Set<() => void>();
  return {
    get: () => current,
    set: value => {
      current = value;
      listeners.forEach(listener => listener());
    },
    subscribe: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
};
