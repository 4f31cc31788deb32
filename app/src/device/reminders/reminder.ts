/** A mood reminder comes every day. Both follow the phone's own clock. */
export type Reminder =
  | { opens: 'mood'; localTime: string }
  | { opens: 'compass'; localTime: string; isoWeekday: number };

/** A tap brings this id back, so the notification itself need hold nothing. */
export function idOf(reminder: Reminder): string {
  const { opens, localTime } = reminder;
  return opens === 'mood' ? `mood/${localTime}` : `compass/${localTime}/${reminder.isoWeekday}`;
}

export function whatOpensFor(id: string): Reminder['opens'] {
  return id.startsWith('compass/') ? 'compass' : 'mood';
}

/** Both systems count from Sunday as 1, where ISO counts from Monday. */
export function systemWeekdayOf(isoWeekday: number): number {
  return (isoWeekday % 7) + 1;
}
