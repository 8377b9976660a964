import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import axios from 'axios';
import { Radio, setConnected } from './doubles/netInfo';
import { resetNotifications } from './doubles/notifications';

jest.mock('expo-notifications', () => require('./doubles/notifications').notifications);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => require('./doubles/netInfo').netInfo);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

Object.assign(axios.defaults, { adapter: 'http', proxy: false, httpAgent: new Radio() });

// Screens wait for a real server, on machines that may be busy.
configure({ asyncUtilTimeout: 15_000 });

beforeEach(async () => {
  setConnected(true);
  resetNotifications();
  await AsyncStorage.clear();
});
