import type { Settings } from '@self-care/domain/records/setting';
import type { Reminder } from '../../device/reminders/reminder';
import type { Reminders } from '../../device/reminders/reminders';

export type ReminderSettings = Pick<Settings, 'moodReminderTimes' | 'compassReminder'>;

export function remindersOf({
  moodReminderTimes = [],
  compassReminder,
}: ReminderSettings): Reminder[] {
  const reminders: Reminder[] = moodReminderTimes.map((localTime) => ({
    opens: 'mood',
    localTime,
  }));
  if (compassReminder) reminders.push({ opens: 'compass', ...compassReminder });
  return reminders;
}

/** Settings sync and permission doesn't, so a phone can hold reminders that it may not schedule. */
export async function scheduleReminders(
  reminders: Reminders,
  settings: ReminderSettings,
): Promise<void> {
  const isAllowed = (await reminders.checkPermission()) === 'granted';
  await reminders.replaceAll(isAllowed ? remindersOf(settings) : []);
}
