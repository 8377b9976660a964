import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

// The app config names it as Android's default, so a push needs to say nothing of channels.
const CHANNEL = 'notices';

// An open app shows its own toast, so the system only keeps the push in its list.
const IN_FOREGROUND = {
  shouldShowBanner: false,
  shouldShowList: true,
  shouldPlaySound: false,
  shouldSetBadge: false,
};

// Set while a token is out, so that a phone that never had one never calls Apple or Google.
const REGISTERED = 'push.registered';

let hasAsked = false;

const isGranted = ({ status }) => status === 'granted';

async function obtainPermission() {
  // Android 13 shows its prompt only once there is a channel.
  if (Platform.OS === 'android') {
    const importance = Notifications.AndroidImportance.HIGH;
    await Notifications.setNotificationChannelAsync(CHANNEL, { name: 'Notices', importance });
  }
  const permission = await Notifications.getPermissionsAsync();
  if (isGranted(permission) || !permission.canAskAgain || hasAsked) return isGranted(permission);
  hasAsked = true;
  return isGranted(await Notifications.requestPermissionsAsync());
}

function plain({ request: { content } }) {
  return { title: content.title, body: content.body, data: content.data ?? {} };
}

/**
 * The PushService on a phone. It uses Apple's or Google's raw token, never Expo's service. Handlers
 * get `{title, body, data}`, and each `on…` gives a function that stops listening.
 */
export const pushService = {
  /** Null where permission is denied, or this build cannot get a token, as without Firebase. */
  async register() {
    if (!(await obtainPermission())) return null;
    const token = await Notifications.getDevicePushTokenAsync().catch(() => null);
    if (token) await AsyncStorage.setItem(REGISTERED, 'yes');
    return token?.data ?? null;
  },

  isDenied: async () => (await Notifications.getPermissionsAsync()).status === 'denied',

  onNotification(handler) {
    Notifications.setNotificationHandler({ handleNotification: async () => IN_FOREGROUND });
    const arrivals = Notifications.addNotificationReceivedListener((each) => handler(plain(each)));
    return () => arrivals.remove();
  },

  /** A tap that started the app, or came while it was locked, is handed over at once. */
  onTap(handler) {
    const take = (response) => {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      handler(plain(response.notification));
    };
    const taps = Notifications.addNotificationResponseReceivedListener(take);
    take(Notifications.getLastNotificationResponse());
    return () => taps.remove();
  },

  /** For a sign-out that the server may not hear of: the token dies, and the tray is emptied. */
  async forget() {
    hasAsked = false;
    if (!(await AsyncStorage.getItem(REGISTERED))) return;
    await AsyncStorage.removeItem(REGISTERED);
    await Notifications.dismissAllNotificationsAsync();
    // It waits for the network on Android, and the wipe must not.
    Notifications.unregisterForNotificationsAsync().catch(() => {});
  },
};
