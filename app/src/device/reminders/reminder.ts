/** A mood reminder comes every day. Both follow the phone's own clock. */
export type Reminder =
  | { opens: 'mood'; localTime: string }
  | { opens: 'compass'; localTime: string; isoWeekday: number };

/** The id spells the reminder out, since each system describes its schedule in its own way. */
export function idOf(reminder: Reminder): string {
  const { opens, localTime } = reminder;
  return opens === 'mood' ? `mood/${localTime}` : `compass/${localTime}/${reminder.isoWeekday}`;
}

export function reminderOf(id: string): Reminder {
  const [opens, localTime = '', isoWeekday] = id.split('/');
  if (opens === 'compass') return { opens, localTime, isoWeekday: Number(isoWeekday) };
  return { opens: 'mood', localTime };
}

/** Both systems count from Sunday as 1, where ISO counts from Monday. */
export function systemWeekdayOf(isoWeekday: number): number {
  return (isoWeekday % 7) + 1;
}
