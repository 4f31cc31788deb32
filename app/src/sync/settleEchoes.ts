import type { RawRecord } from '@self-care/domain/api/sync';
import type { Transaction } from '../db/database';

/**
 * A record that comes back in the version that this phone holds needs only its mark, so one
 * statement settles a whole push. Gives the rest, to apply one by one.
 */
export async function settleEchoes(tx: Transaction, pulled: RawRecord[]): Promise<RawRecord[]> {
  const versions = pulled.map(({ collection, id, version }) => [collection, id, version]);
  const echoes = await tx.all<{ path: string }>(
    `UPDATE sync_records SET sync_state = 'synced', problem = NULL
     WHERE (collection, record_id, version) IN (
       SELECT value ->> 0, value ->> 1, value ->> 2 FROM json_each(?)
     ) AND (collection, record_id) NOT IN (SELECT collection, record_id FROM unreadable_records)
     RETURNING collection || '/' || record_id AS path`,
    [JSON.stringify(versions)],
  );
  const settled = new Set(echoes.map(({ path }) => path));
  return pulled.filter(({ collection, id }) => !settled.has(`${collection}/${id}`));
}
