import { localStampOf } from '@self-care/domain/localTime';
import type { EntryContent } from '@self-care/domain/vault/entryContent';
import { formatTime } from '../../../clockTime';
import { formatDay } from '../../../dates';
import type { Unreadable } from '../keys/envelope';
import type { Entry } from './entry';

type Stamp = Pick<EntryContent, 'localDate' | 'localTime'>;

export const WHY_UNREADABLE: Record<Unreadable, { title: string; message: string }> = {
  keyMissing: {
    title: 'Locked entry',
    message: 'It needs the recovery phrase that it was written under.',
  },
  damaged: {
    title: 'This entry won’t open',
    message: 'It seems to be damaged. It is being kept just as it is.',
  },
  newerApp: {
    title: 'Written with a newer app',
    message: 'Update this app to open it.',
  },
};

/** An entry's own date is in its envelope. One that will not open goes by this phone's zone. */
export function stampOf(entry: Entry): Stamp {
  return entry.content ?? localStampOf(new Date(entry.createdAt));
}

export function describeStamp(
  { localDate, localTime }: Stamp,
  dayPattern: string,
  uses24HourClock: boolean,
): string {
  const day = formatDay(localDate, dayPattern);
  return localTime ? `${day}, ${formatTime(localTime, uses24HourClock)}` : day;
}

export function formatDuration(seconds: number): string {
  const whole = Math.floor(seconds);
  return `${Math.floor(whole / 60)}:${String(whole % 60).padStart(2, '0')}`;
}
