// What is kept about this copy of the app rather than about an account.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { defaultServer } from '../config/server';

const MARKER = 'emc.installed';
const SERVER = 'emc.server';

/** The iOS keychain outlives an uninstall and this marker does not, which tells a reinstall. */
export const markInstalled = () => AsyncStorage.setItem(MARKER, '1');

export const isMarkedInstalled = async () => (await AsyncStorage.getItem(MARKER)) !== null;

/** Outlives a sign-out, or "Sign in" would no longer lead to the user's organisation. */
export const rememberServer = (server) =>
  server === defaultServer ? AsyncStorage.removeItem(SERVER) : AsyncStorage.setItem(SERVER, server);

export const recallServer = async () => (await AsyncStorage.getItem(SERVER)) ?? defaultServer;
