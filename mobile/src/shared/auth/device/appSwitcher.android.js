import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';

export { Fragment as AboveEverything } from 'react';

/**
 * Android pictures the app before JavaScript hears that it has left, so only a secure window hides
 * it. That rules out screenshots too. Gives the function that undoes it.
 */
export function hideFromAppSwitcher() {
  // Both calls fail only where there is no activity, and so no window to hide.
  preventScreenCaptureAsync().catch(() => {});
  return () => void allowScreenCaptureAsync().catch(() => {});
}
