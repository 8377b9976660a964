import { createNavigationContainerRef } from '@react-navigation/native';

export const navigationRef = createNavigationContainerRef();

export const TABS_ROUTE = 'Tabs';

let waiting = null;

/** Opens a tab or a stack screen from anywhere. A request made too early waits for the navigator. */
export function openScreen(name, params) {
  if (!navigationRef.isReady()) {
    waiting = [name, params];
  } else if (navigationRef.getRootState().routeNames.includes(name)) {
    navigationRef.navigate(name, params);
  } else {
    navigationRef.navigate(TABS_ROUTE, { screen: name, params }, { pop: true });
  }
}

export function openWaitingScreen() {
  const request = waiting;
  waiting = null;
  if (request) openScreen(...request);
}
