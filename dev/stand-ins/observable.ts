import type { Unsubscribe } from '../../src/platform/types';

export interface Observable<Value> {
  get(): Value;
  set(value: Value): void;
  subscribe(listener: (value: Value) => void): Unsubscribe;
}

export function createObservable<Value>(
  initialValue: Value,
): Observable<Value> {
  let currentValue = initialValue;
  const listeners = new Set<(value: Value) => void>();
  return {
    get: () => currentValue,
    set(value) {
      currentValue = value;
      listeners.forEach(listener => listener(value));
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
