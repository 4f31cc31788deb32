import {
  addNotificationResponseReceivedListener,
  clearLastNotificationResponse,
  getLastNotificationResponse,
  getPermissionsAsync,
  type NotificationResponse,
  requestPermissionsAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { type Reminder, whatOpensFor } from './reminder';
import { createChannel, replaceSchedule } from './schedule';

export type ReminderPermission = 'granted' | 'canAsk' | 'denied';

/** Local notifications only. Nothing here asks for a push token, so no host is ever called. */
export type Reminders = {
  checkPermission(): Promise<ReminderPermission>;
  askPermission(): Promise<'granted' | 'denied'>;
  /** Call it whenever the app opens: Android forgets at a force stop, and misses a new zone. */
  replaceAll(reminders: Reminder[]): Promise<void>;
  /** A tap that came while nobody listened, such as the one that opened the app, comes at once. */
  onTap(listener: (opens: Reminder['opens']) => void): () => void;
};

/** A member who is in the app needs no reminding, and a banner would cover the help button. */
const UNSEEN = {
  shouldShowBanner: false,
  shouldShowList: false,
  shouldPlaySound: false,
  shouldSetBadge: false,
};

async function checkPermission(): Promise<ReminderPermission> {
  const { status, granted, canAskAgain } = await getPermissionsAsync();
  if (status === 'granted') return 'granted';
  // Android's status is "denied" even before the first asking.
  return canAskAgain && !granted ? 'canAsk' : 'denied';
}

async function askPermission(): Promise<'granted' | 'denied'> {
  // On Android, asking pauses the app and flashes its cover even with no prompt.
  if ((await checkPermission()) === 'granted') return 'granted';
  // Android shows its prompt only to an app that has a channel.
  await createChannel();
  const { status } = await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  return status === 'granted' ? 'granted' : 'denied';
}

const onTap: Reminders['onTap'] = (listener) => {
  function handle({ notification }: NotificationResponse): void {
    clearLastNotificationResponse();
    listener(whatOpensFor(notification.request.identifier));
  }

  const taps = addNotificationResponseReceivedListener(handle);
  const missed = getLastNotificationResponse();
  if (missed) handle(missed);
  return () => taps.remove();
};

export function createReminders(): Reminders {
  setNotificationHandler({ handleNotification: async () => UNSEEN });
  let lastChange = Promise.resolve();

  return {
    checkPermission,
    askPermission,
    replaceAll(reminders) {
      // In turn, or two changes at once would leave a mix of both.
      const replace = () => replaceSchedule(reminders);
      lastChange = lastChange.then(replace, replace);
      return lastChange;
    },
    onTap,
  };
}
