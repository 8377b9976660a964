import { waitFor } from '@testing-library/react-native';
import { sealedStorage } from '../src/shared/auth';

/** Waits until the offline cache, which is written a moment after a change, holds `text`. */
export const cacheIsStored = (text) =>
  waitFor(async () => expect(await sealedStorage.getItem('queries')).toContain(text));
