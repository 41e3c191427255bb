import { useSyncExternalStore } from 'react';
import type { Unsubscribe } from './platform';

/** A value held outside React, whose listeners are called synchronously on each change. */
export class Observable<Value> {
  private readonly listeners = new Set<(value: Value) => void>();

  constructor(private value: Value) {}

  getValue = (): Value => this.value;

  setValue(value: Value): void {
    this.value = value;
    this.listeners.forEach((listener) => listener(value));
  }

  subscribe = (listener: (value: Value) => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };
}

export function useObservable<Value>(observable: Observable<Value>): Value {
  return useSyncExternalStore(observable.subscribe, observable.getValue);
}
