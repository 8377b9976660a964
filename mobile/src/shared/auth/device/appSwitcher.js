// iOS pictures the app after it has become inactive, so a cover is enough. It must lie over modals.
export { FullWindowOverlay as AboveEverything } from 'react-native-screens';

export const hideFromAppSwitcher = () => undefined;
