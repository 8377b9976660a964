import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { reportReachable, useConnection } from './connection';
import { endpoints } from './endpoints';
import { bareApi } from './http';

const RECHECK_MS = 3000;

/** Reports what the device knows of its network. Returns a stop function. */
export function watchNetwork(apiUrl) {
  // Left alone, NetInfo asks Google, or takes Android's verdict on the internet at large.
  NetInfo.configure({ reachabilityUrl: apiUrl + endpoints.ping, useNativeReachability: false });
  return NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    if (isConnected === false || isInternetReachable === false) reportReachable(false);
    else if (isInternetReachable) reportReachable(true);
  });
}

/** NetInfo does not hear of a request that timed out, so it would never announce the recovery. */
function pingWhileOffline(apiUrl) {
  let waiting = false;
  const timer = setInterval(async () => {
    if (waiting || useConnection.getState().online || !focusManager.isFocused()) return;
    waiting = true;
    // The client itself reports how the call went.
    await bareApi.get(apiUrl + endpoints.ping).catch(() => {});
    waiting = false;
  }, RECHECK_MS);
  return () => clearInterval(timer);
}

/** Tells React Query when the server is in reach and the app in front. Returns a stop function. */
export function watchDevice(apiUrl) {
  const stopTelling = useConnection.subscribe(({ online }) => onlineManager.setOnline(online));
  reportReachable(true);
  focusManager.setFocused(undefined);
  const stopPinging = pingWhileOffline(apiUrl);
  const appState = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state !== 'background'),
  );
  return () => {
    stopTelling();
    stopPinging();
    appState.remove();
  };
}
