import { rawRecord } from '@self-care/domain/api/sync';
import { setting, type Settings } from '@self-care/domain/records/setting';
import type { Database } from '../db/database.ts';
import type { Member } from '../keys/memberKey.ts';
import { unsealRecord } from './sealedRecord.ts';

/** A setting as the member's phones last synced it. */
export async function readSetting<Name extends keyof Settings>(
  db: Database,
  member: Member,
  name: Name,
): Promise<Settings[Name]> {
  const record = await db
    .selectFrom('records')
    .select(['collection', 'id', 'sealed'])
    .where('user_id', '=', member.id)
    .where('collection', '=', 'settings')
    .where('id', '=', name)
    .executeTakeFirst();
  if (!record) return undefined;

  const { body } = rawRecord.parse(JSON.parse(unsealRecord(member, record)));
  if (body === null) return undefined;

  const stored = setting.parse(body);
  const settings: Settings = { [stored.name]: stored.value };
  return settings[name];
}
