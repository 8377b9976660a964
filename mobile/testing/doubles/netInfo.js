import http from 'node:http';

let connected = true;
const listeners = new Set();
const state = () => ({ isConnected: connected, isInternetReachable: connected });

/** Stands in for NetInfo. As in the real one, `configure` drops the listeners added before it. */
export const netInfo = {
  settings: null,
  configure(settings) {
    netInfo.settings = settings;
    listeners.clear();
  },
  addEventListener(listener) {
    listeners.add(listener);
    listener(connected ? { isConnected: true, isInternetReachable: null } : state());
    return () => listeners.delete(listener);
  },
};

export function setConnected(isConnected) {
  connected = isConnected;
  listeners.forEach((listener) => listener(state()));
}

/** The phone's radio: in airplane mode no request leaves it. */
export class Radio extends http.Agent {
  createConnection(options, answer) {
    if (connected) return super.createConnection(options, answer);
    answer(new Error('The network is down.'));
    return undefined;
  }
}
