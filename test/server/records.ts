import { randomUUID } from 'node:crypto';
import type { RawRecord } from '@self-care/domain/api/sync';
import type { MoodEntry } from '@self-care/domain/records/moodEntry';

export const PHONE = 'aaaaaaaaaaaaaaaa';
export const TABLET = 'bbbbbbbbbbbbbbbb';

const SAVED_AT = '2027-01-10T08:30:00.000Z';

function firstSave(collection: string, body: object): RawRecord {
  return { collection, id: randomUUID(), version: { [PHONE]: 1 }, body };
}

export function aMood({
  note = '',
  ...changes
}: Partial<RawRecord> & { note?: string } = {}): RawRecord {
  const body: MoodEntry = {
    loggedAt: SAVED_AT,
    localDate: '2027-01-10',
    localTime: '08:30',
    mood: 2,
    energy: null,
    tags: ['work'],
    note,
  };
  return { ...firstSave('mood_entries', body), ...changes };
}

export function moods(count: number): RawRecord[] {
  return Array.from({ length: count }, () => aMood());
}

/** Its body, as JSON, is exactly `bodyBytes` long. */
export function aVaultEntry(bodyBytes: number): RawRecord {
  const empty = { originalId: randomUUID(), createdAt: SAVED_AT, envelope: '', mediaPaths: [] };
  const envelope = 'A'.repeat(bodyBytes - JSON.stringify(empty).length);
  return firstSave('vault_entries', { ...empty, envelope });
}

/** A provider of null is a withdrawal. */
export function aGuideConsent(provider: string | null, changes?: Partial<RawRecord>): RawRecord {
  const value = provider === null ? null : { agreedAt: SAVED_AT, wording: 1, provider };
  const name = 'guideConsent';
  return { ...firstSave('settings', { name, value }), id: name, ...changes };
}
