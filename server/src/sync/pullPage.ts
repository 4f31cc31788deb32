import type { SyncPage, SyncRequest } from '@self-care/domain/api/sync';
import type { Member } from '../keys/memberKey.ts';
import type { Services } from '../services.ts';
import { announceDamage } from './announceDamage.ts';
import { readPage, type StoredRecord } from './pullQueries.ts';
import { listStoredVersions } from './pushQueries.ts';
import { unsealRecord } from './sealedRecord.ts';

export type Unsealed = { collection: string; json: string };
type PulledPage = Pick<SyncPage, 'damaged' | 'cursor' | 'hasMore'> & { records: Unsealed[] };

/** Gives null if the cursor is unknown. A row that will not open is named, and holds up no other. */
export async function pullPage(
  { db, log }: Pick<Services, 'db' | 'log'>,
  member: Member,
  request: Pick<SyncRequest, 'cursor' | 'pageBytes'>,
): Promise<PulledPage | null> {
  const page = await readPage(db, member.id, request.cursor, request.pageBytes);
  if (page === null) return null;

  const records: Unsealed[] = [];
  const unopened: StoredRecord[] = [];
  for (const record of page.records) {
    const json = unsealRecord(member, record);
    if (json === null) unopened.push(record);
    else records.push({ collection: record.collection, json });
  }
  if (unopened.length === 0) return { ...page, records, damaged: [] };

  await announceDamage({ db, log }, member.id, unopened);
  // One that has just been numbered again waits for its own page, so that a phone hears of it once.
  const damaged = (await listStoredVersions(db, member.id, unopened))
    .filter(({ seq }) => seq <= page.cursor.seq)
    .map(({ collection, id, version }) => ({ collection, id, version }));
  return { ...page, records, damaged, hasMore: page.hasMore || damaged.length < unopened.length };
}
