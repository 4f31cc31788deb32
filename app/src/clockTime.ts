export type TypedTime =
  { localTime: string; problem?: never } | { localTime?: never; problem: string };

const TYPED_TIME = /^(\d{1,2})(?:[:.,h ]?(\d{2}))?\s*(?:([ap])\.?\s*m?\.?)?$/i;

/** Works on the text alone: a Date would shift a time that falls in today's clock change. */
export function formatTime(localTime: string, uses24HourClock: boolean): string {
  if (uses24HourClock) return localTime;
  const hour = Number(localTime.slice(0, 2));
  return `${hour % 12 || 12}${localTime.slice(2)} ${hour < 12 ? 'am' : 'pm'}`;
}

/** Reads a time as people type it: 21:30, 21.30, 2130, 9:30 pm or 9pm. */
export function readTypedTime(text: string, uses24HourClock: boolean): TypedTime {
  const [, typedHour = '', minute = '00', half] = TYPED_TIME.exec(text.trim()) ?? [];
  let hour = Number(typedHour);
  const isOnTheDial = hour >= 1 && hour <= 12;

  if (!typedHour || hour > 23 || Number(minute) > 59 || (half && !isOnTheDial)) {
    return { problem: `Enter a time like ${formatTime('21:30', uses24HourClock)}.` };
  }
  if (!half && !uses24HourClock && isOnTheDial) return { problem: 'Add am or pm.' };

  if (half) hour = (hour % 12) + (half.toLowerCase() === 'p' ? 12 : 0);
  return { localTime: `${String(hour).padStart(2, '0')}:${minute}` };
}
