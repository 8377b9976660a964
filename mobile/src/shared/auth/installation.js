// What is kept about this copy of the app rather than about an account.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { defaultServer } from '../config/server';

const MARKER = 'emc.installed';
const SERVER = 'emc.server';

/**
 * A stored session counts only with this marker. The iOS keychain outlives an uninstall and the
 * marker does not, which tells a reinstall. It also voids a session that the keychain failed to erase.
 */
export const markInstalled = () => AsyncStorage.setItem(MARKER, '1');

export const removeMarker = () => AsyncStorage.removeItem(MARKER);

export const isMarkedInstalled = async () => (await AsyncStorage.getItem(MARKER)) !== null;

/** Outlives a sign-out, or "Sign in" would no longer lead to the user's organisation. */
export const rememberServer = (server) =>
  server === defaultServer ? AsyncStorage.removeItem(SERVER) : AsyncStorage.setItem(SERVER, server);

export const recallServer = async () => (await AsyncStorage.getItem(SERVER)) ?? defaultServer;
