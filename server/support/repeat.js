import { setTimeout as sleep } from 'node:timers/promises';

/** Runs `work` now and `everyMs` after each end, logging failures. Gives a function that stops it. */
export function repeat(platform, { name, everyMs }, work) {
  const stopping = new AbortController();
  const loop = async () => {
    let lastFailure = null;
    while (!stopping.signal.aborted) {
      try {
        await work(platform);
        if (lastFailure) platform.log(`${name}: working again`);
        lastFailure = null;
      } catch (error) {
        if (error.message !== lastFailure) platform.log(`${name}: ${error.message}`);
        lastFailure = error.message;
      }
      await sleep(everyMs, null, { signal: stopping.signal }).catch(() => {});
    }
  };
  const finished = loop();
  return () => {
    stopping.abort();
    return finished;
  };
}
