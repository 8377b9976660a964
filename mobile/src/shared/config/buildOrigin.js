import Constants from 'expo-constants';

const DEMO_PORT = 8080;

/** With no address set, a development build looks for the demo on the machine that serves it. */
export function buildOrigin() {
  const host = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? '127.0.0.1';
  return `http://${host}:${DEMO_PORT}`;
}
