import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { startStandIn } from '../../server/testing/standIn.cjs';
import { App } from '../App';
import { ThemeProvider } from '../src/shared/theme';
import { setConnected } from './doubles/netInfo';
import { signInWith } from './signIn';

export { harbour } from '../../server/testing/harbour';
export { publishRun, seedSmallMarina } from '../../server/testing/smallMarina.cjs';

/** Runs the real server for this file's tests. The object fills in once it has started. */
export function withStandIn(options) {
  const standIn = {};
  beforeAll(async () => {
    Object.assign(standIn, await startStandIn(options));
  });
  // Its answers come in their own time, so React must not expect every update inside act().
  beforeEach(() => {
    globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  });
  afterEach(() => standIn.clearFaults());
  afterAll(() => standIn.stop());
  return standIn;
}

/** Launches the whole app on whatever the phone has stored. */
export async function renderApp() {
  const app = render(<App />);
  await act(async () => {});
  return app;
}

/** Launches the app as `who` of the stand-in. With a `password`, the session outlives a relaunch. */
export async function renderSignedIn(standIn, who, { password } = {}) {
  const answer = await standIn.session(who);
  await signInWith({ server: standIn.url, answer, password });
  const app = await renderApp();
  await screen.findByLabelText(answer.user.role === 'operator' ? 'Dashboard' : 'Usage');
  return app;
}

export async function openTab(name) {
  fireEvent.press(await screen.findByLabelText(name));
  await screen.findByRole('heading', { name });
}

export const renderWithTheme = (element) =>
  render(
    <SafeAreaProvider>
      <ThemeProvider>{element}</ThemeProvider>
    </SafeAreaProvider>,
  );

/** False is airplane mode: NetInfo says so, and no request leaves the phone. */
export function setNetwork(connected) {
  act(() => setConnected(connected));
}
