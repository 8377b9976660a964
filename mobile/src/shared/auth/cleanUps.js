function registry() {
  const tasks = new Set();
  const add = (task) => {
    tasks.add(task);
    return () => tasks.delete(task);
  };
  // One that fails must not keep the others from erasing their part.
  const run = () => Promise.allSettled([...tasks].map(async (task) => task()));
  return [add, run];
}

/** For dropping decrypted data: runs at every lock, and before every wipe. */
export const [onLock, runLockCleanUps] = registry();

/** For erasing what an account left on the device. It can run at launch, before any screen. */
export const [onWipe, runWipeCleanUps] = registry();
