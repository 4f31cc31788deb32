import { randomBytes, randomUUID } from 'node:crypto';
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

export function aVaultEntry({ envelopeBytes = 100, mediaPaths = [] as string[] } = {}): RawRecord {
  const envelope = Buffer.alloc(envelopeBytes).toString('base64');
  const body = { originalId: randomUUID(), createdAt: SAVED_AT, envelope, mediaPaths };
  return firstSave('vault_entries', body);
}

export function aMediaPath(userId: string): string {
  return `users/${userId}/${randomUUID()}/${randomBytes(16).toString('hex')}`;
}

/** The phone's next save of a record. A body of null is a deletion. */
export function resaved(record: RawRecord, body: unknown): RawRecord {
  return { ...record, version: { [PHONE]: (record.version[PHONE] ?? 0) + 1 }, body };
}

/** A provider of null is a withdrawal. */
export function aGuideConsent(provider: string | null, changes?: Partial<RawRecord>): RawRecord {
  const value = provider === null ? null : { agreedAt: SAVED_AT, wording: 1, provider };
  const name = 'guideConsent';
  return { ...firstSave('settings', { name, value }), id: name, ...changes };
}
