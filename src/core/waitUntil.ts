import type {Atom} from 'jotai/vanilla';

import type {Base} from './Base';

/** Resolves when a change of the atom makes `isReady` true, or when time runs out. */
export async function waitUntil(
  {store, clock}: Base,
  watched: Atom<unknown>,
  isReady: () => boolean,
  limitMs: number,
): Promise<void> {
  if (isReady()) {
    return;
  }
  await new Promise<void>(resolve => {
    const stopTimer = clock.after(limitMs, finish);
    const stopWatching = store.sub(watched, () => isReady() && finish());

    function finish(): void {
      stopTimer();
      stopWatching();
      resolve();
    }
  });
}
