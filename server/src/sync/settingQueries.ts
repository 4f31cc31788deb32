import { rawRecord } from '@self-care/domain/api/sync';
import { setting, type Settings } from '@self-care/domain/records/setting';
import type { Member } from '../keys/memberKey.ts';
import type { Services } from '../services.ts';
import { announceDamage } from './announceDamage.ts';
import { unsealRecord } from './sealedRecord.ts';

/** A setting as the member's phones last synced it. A damaged one counts as never set. */
export async function readSetting<Name extends keyof Settings>(
  { db, log }: Pick<Services, 'db' | 'log'>,
  member: Member,
  name: Name,
): Promise<Settings[Name]> {
  const record = await db
    .selectFrom('records')
    .select(['collection', 'id', 'sealed', 'seq'])
    .where('user_id', '=', member.id)
    .where('collection', '=', 'settings')
    .where('id', '=', name)
    .executeTakeFirst();
  if (!record) return undefined;

  const json = unsealRecord(member, record);
  if (json === null) {
    await announceDamage({ db, log }, member.id, [record]);
    return undefined;
  }

  const { body } = rawRecord.parse(JSON.parse(json));
  if (body === null) return undefined;

  const stored = setting.parse(body);
  const settings: Settings = { [stored.name]: stored.value };
  return settings[name];
}
