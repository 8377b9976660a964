import { setAppState } from './doubles/appState';
import { launchByLink } from './doubles/linking';
import { resetKeychain } from './doubles/secureStore';
import { resetSensor } from './doubles/sensor';
import { resetBrowser } from './doubles/webBrowser';
import { forgetSession } from './signIn';

jest.mock('expo-crypto', () => require('./doubles/crypto'));
jest.mock('expo-local-authentication', () => require('./doubles/localAuthentication'));
jest.mock('expo-screen-capture', () => require('./doubles/screenCapture'));
jest.mock('expo-secure-store', () => require('./doubles/secureStore'));
jest.mock('expo-web-browser', () => require('./doubles/webBrowser'));
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  ...require('./doubles/linking'),
}));
jest.mock('react-native/Libraries/AppState/AppState', () => ({
  __esModule: true,
  default: require('./doubles/appState').AppState,
}));
// The real PBKDF2, without the half second that it is meant to cost on a phone.
jest.mock('../src/shared/auth/device/passwordKey', () => ({
  ...jest.requireActual('../src/shared/auth/device/passwordKey'),
  chooseRounds: async () => 10,
}));

beforeEach(async () => {
  setAppState('active');
  launchByLink(null);
  resetBrowser();
  resetKeychain();
  resetSensor();
  await forgetSession();
});
