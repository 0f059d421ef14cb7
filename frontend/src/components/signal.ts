import { useSyncExternalStore } from 'react';

interface Signal<Value> {
  set: (value: Value | null) => void;
  useValue: () => Value | null;
}

/** One passing value that any code can set and a host component shows. Never saved. */
export function createSignal<Value>(): Signal<Value> {
  let current: Value | null = null;
  const listeners = new Set<() => void>();
  function subscribe(listener: () => void) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }
  return {
    set(value) {
      current = value;
      listeners.forEach((listener) => listener());
    },
    useValue: () => useSyncExternalStore(subscribe, () => current),
  };
}
