import * as SecureStore from 'expo-secure-store';
import { oneAtATime } from '../oneAtATime';

// Never in a backup, and never on another phone.
export const THIS_DEVICE_ONLY = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

/** Small secrets that are read and written with no prompt. */
export const keychain = {
  read: (name) => SecureStore.getItemAsync(name, THIS_DEVICE_ONLY),
  write: (name, text) => SecureStore.setItemAsync(name, text, THIS_DEVICE_ONLY),
  erase: (name) => SecureStore.deleteItemAsync(name, THIS_DEVICE_ONLY),
};

const queues = new Map();

/** Runs a task while no other of the same name runs. */
export function exclusively(name, task) {
  if (!queues.has(name)) queues.set(name, oneAtATime());
  return queues.get(name)(task);
}
