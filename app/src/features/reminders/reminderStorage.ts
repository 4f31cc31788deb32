import { MAX_MOOD_REMINDERS, type Settings } from '@self-care/domain/records/setting';
import type { Database } from '../../db/database';
import { readSettings, saveSetting } from '../../db/settings';
import { MemberError } from '../../memberError';

export type CompassReminder = NonNullable<Settings['compassReminder']>;

/** With no `from` this adds a reminder, and with no `to` it removes one. */
export function changeMoodReminder(
  db: Database,
  { from, to }: { from?: string; to?: string },
): Promise<void> {
  return db.transaction(async (tx) => {
    const times = new Set((await readSettings(tx)).moodReminderTimes);
    if (from) times.delete(from);
    if (to) times.add(to);
    if (times.size > MAX_MOOD_REMINDERS) {
      throw new MemberError(`The limit is ${MAX_MOOD_REMINDERS} mood reminders. Remove one first.`);
    }
    await saveSetting(tx, { name: 'moodReminderTimes', value: [...times].sort() });
  });
}

export function saveCompassReminder(db: Database, value: CompassReminder | null): Promise<void> {
  return db.transaction((tx) => saveSetting(tx, { name: 'compassReminder', value }));
}
