import type {Flag} from '@/ports/Flag';

interface WritableFlag extends Flag {
  set(value: boolean): void;
}

export function createFlag(initial: boolean): WritableFlag {
  const listeners = new Set<(value: boolean) => void>();
  let current = initial;

  return {
    get: () => current,
    set(value) {
      if (value !== current) {
        current = value;
        [...listeners].forEach(listener => listener(value));
      }
    },
    onChange(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
