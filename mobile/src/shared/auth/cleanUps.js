import { waitAtMost } from '../time/waitAtMost';

// A clean-up that needs the network carries on by itself after this, and holds nobody up.
const PATIENCE_MS = 3000;

function registry() {
  const tasks = new Set();
  const add = (task) => void tasks.add(task);
  // One that fails must not keep the others from erasing their part.
  const run = () =>
    waitAtMost(PATIENCE_MS, Promise.allSettled([...tasks].map(async (task) => task())));
  return [add, run];
}

/** For dropping decrypted data: runs at every lock, and before every wipe. */
export const [onLock, runLockCleanUps] = registry();

/** For erasing what an account left on the device. It can run at launch, before any screen. */
export const [onWipe, runWipeCleanUps] = registry();
