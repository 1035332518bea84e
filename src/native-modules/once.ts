import type {Stop} from '@/ports/Stop';

/** For libraries where a second stop would end the watch that came after. */
export function once(stop: () => void): Stop {
  let hasStopped = false;
  return () => {
    if (!hasStopped) {
      hasStopped = true;
      stop();
    }
  };
}
