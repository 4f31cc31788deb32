import type { PlainRecord } from '@self-care/domain/export/format';
import type { Additions, Offer } from './plan/plan';

export type Tally = {
  moods: number;
  entries: number;
  photos: number;
  recordings: number;
  otherRecords: number;
  /** The first and last day with a mood or an entry. */
  span: { from: string; to: string } | null;
};

type CountedEntry = {
  localDate: string;
  photos: unknown[];
  recordings: unknown[];
  offer: Offer | null;
};

export function emptyTally(): Tally {
  return { moods: 0, entries: 0, photos: 0, recordings: 0, otherRecords: 0, span: null };
}

function widenSpan(tally: Tally, day: string): void {
  tally.span ??= { from: day, to: day };
  if (day < tally.span.from) tally.span.from = day;
  if (day > tally.span.to) tally.span.to = day;
}

export function countRecord(tally: Tally, { collection, body }: PlainRecord): void {
  if (collection === 'mood_entries') {
    tally.moods += 1;
    widenSpan(tally, body.localDate);
  } else tally.otherRecords += 1;
}

export function countEntry(tally: Tally, entry: CountedEntry): void {
  if (entry.offer !== 'addMedia') tally.entries += 1;
  tally.photos += entry.photos.length;
  tally.recordings += entry.recordings.length;
  widenSpan(tally, entry.localDate);
}

export function tallyOf({ records, entries, values, places }: Additions): Tally {
  const tally = { ...emptyTally(), otherRecords: values.length + places.length };
  for (const record of records) countRecord(tally, record);
  for (const { content, media, offer } of entries) {
    const photos = media.filter(({ kind }) => kind === 'photo');
    const recordings = media.filter(({ kind }) => kind === 'recording');
    countEntry(tally, { localDate: content.localDate, photos, recordings, offer });
  }
  return tally;
}

export function isEmpty({ span, otherRecords }: Tally): boolean {
  return span === null && otherRecords === 0;
}
