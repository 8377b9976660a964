import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import { withdrawsData } from '../api/errors';
import { sealedStorage } from '../auth';
import { packCache } from './packCache';

const MAX_AGE_MS = 90 * 24 * 3_600_000;
// Changes are gathered for this long, so that a screen is drawn before its data is packed.
const SAVE_AFTER_MS = 500;

const dehydrateOptions = {
  // By default one failed refresh would drop the very data that offline use needs.
  shouldDehydrateQuery: ({ state, meta }) =>
    state.data !== undefined && meta?.persist !== false && !withdrawsData(state.error),
  shouldDehydrateMutation: () => false,
};

const changesData = ({ type, action }) =>
  type === 'removed' || action?.type === 'success' || withdrawsData(action?.error);

/**
 * Fills the client from sealed storage, then stores each change until `stop()`. A cache written
 * under another `owner` is thrown away.
 */
export function keepCache(queryClient, owner) {
  let stopped = false;
  let unsubscribe;
  let saving;
  const persister = createAsyncStoragePersister({
    key: 'queries',
    serialize: packCache,
    // Its own throttle cannot be stopped, and would hold the account's data past a lock.
    throttleTime: 0,
    // Reads and writes can finish after this account has gone.
    storage: {
      getItem: async (key) => {
        const stored = await sealedStorage.getItem(key);
        return stopped ? null : stored;
      },
      setItem: (key, value) => (stopped ? undefined : sealedStorage.setItem(key, value)),
      removeItem: (key) => sealedStorage.removeItem(key),
    },
  });
  const options = { queryClient, persister, buster: owner, maxAge: MAX_AGE_MS, dehydrateOptions };

  function save() {
    saving = undefined;
    persistQueryClientSave(options);
  }

  const restored = persistQueryClientRestore(options)
    // An unreadable cache has been removed by now, and the app starts without one.
    .catch(() => {})
    .then(() => {
      if (stopped) return;
      unsubscribe = queryClient.getQueryCache().subscribe((event) => {
        if (changesData(event)) saving ??= setTimeout(save, SAVE_AFTER_MS);
      });
    });

  function stop() {
    stopped = true;
    clearTimeout(saving);
    unsubscribe?.();
  }

  return { restored, stop };
}
