import {
  AndroidImportance,
  cancelAllScheduledNotificationsAsync,
  type NotificationTriggerInput,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';
import { Platform } from 'react-native';
import { idOf, type Reminder, systemWeekdayOf } from './reminder';

const CHANNEL_ID = 'reminders';

/** The same words for every reminder, since anyone may see a lock screen. */
const CONTENT = { body: 'A moment for you, if you’d like one.', sound: true };

export async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  const channel = { name: 'Reminders', importance: AndroidImportance.DEFAULT };
  await setNotificationChannelAsync(CHANNEL_ID, channel);
}

function triggerOf(reminder: Reminder): NotificationTriggerInput {
  const [hour = 0, minute = 0] = reminder.localTime.split(':').map(Number);
  const time = { channelId: CHANNEL_ID, hour, minute };
  if (reminder.opens === 'mood') return { type: SchedulableTriggerInputTypes.DAILY, ...time };

  const weekday = systemWeekdayOf(reminder.isoWeekday);
  return { type: SchedulableTriggerInputTypes.WEEKLY, weekday, ...time };
}

export async function replaceSchedule(reminders: Reminder[]): Promise<void> {
  await cancelAllScheduledNotificationsAsync();
  if (reminders.length > 0) await createChannel();
  for (const reminder of reminders) {
    const trigger = triggerOf(reminder);
    await scheduleNotificationAsync({ identifier: idOf(reminder), content: CONTENT, trigger });
  }
}
