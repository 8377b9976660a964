import { Platform } from 'react-native';

const received = new Set();
const responded = new Set();

/** For tests: the phone's side of things, which outlives a relaunch. */
export const phone = {};

export function resetNotifications() {
  Object.assign(phone, {
    // What the person answers to the system's prompt, and what stands until they have.
    answer: 'granted',
    decision: null,
    token: `${Platform.OS}-token`,
    hasChannel: false,
    lastResponse: null,
    tray: [],
  });
}

const listenOn = (listeners) => (listener) => {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
};

function permission() {
  // Android 13 says "denied" even before it has asked.
  const status = phone.decision ?? (Platform.OS === 'android' ? 'denied' : 'undetermined');
  return { status, granted: status === 'granted', canAskAgain: phone.decision === null };
}

export const notifications = {
  AndroidImportance: { HIGH: 6 },
  setNotificationChannelAsync: async () => (phone.hasChannel = true),
  getPermissionsAsync: async () => permission(),
  async requestPermissionsAsync() {
    if (Platform.OS === 'ios' || phone.hasChannel) phone.decision ??= phone.answer;
    return permission();
  },
  async getDevicePushTokenAsync() {
    if (!phone.token) throw new Error('Default FirebaseApp is not initialized');
    return { type: Platform.OS, data: phone.token };
  },
  async unregisterForNotificationsAsync() {
    phone.token &&= `${phone.token}+`;
  },
  setNotificationHandler() {},
  addNotificationReceivedListener: listenOn(received),
  addNotificationResponseReceivedListener: listenOn(responded),
  getLastNotificationResponse: () => phone.lastResponse,
  clearLastNotificationResponse: () => (phone.lastResponse = null),
  dismissAllNotificationsAsync: async () => (phone.tray = []),
};

/** For tests: a push, as it was posted to the relay, reaches the phone. Only `data.body` gets through. */
export function receivePush({ title, message, data }) {
  const notification = { request: { content: { title, body: message, data: data.body ?? null } } };
  phone.tray.push(notification);
  received.forEach((listener) => listener(notification));
}

/** For tests: the newest notification is tapped, whether or not the app is running. */
export function tapNotification() {
  const response = { notification: phone.tray.pop() };
  phone.lastResponse = response;
  responded.forEach((listener) => listener(response));
}
