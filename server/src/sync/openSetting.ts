import type { RawRecord } from '@self-care/domain/api/sync';
import { setting, type Settings } from '@self-care/domain/records/setting';
import type { Member } from '../keys/memberKey.ts';
import type { Services } from '../services.ts';
import { announceDamage } from './announceDamage.ts';
import type { StoredRecord } from './pullQueries.ts';
import { unsealRecord } from './sealedRecord.ts';

/** Gives the one setting that a row holds. A deleted or damaged row holds none. */
export async function openSetting(
  services: Pick<Services, 'db' | 'log'>,
  member: Member,
  record: StoredRecord,
): Promise<Settings> {
  const json = unsealRecord(member, record);
  if (json === null) {
    await announceDamage(services, member.id, [record]);
    return {};
  }

  const { body } = JSON.parse(json) as RawRecord;
  if (body === null) return {};

  const { name, value } = setting.parse(body);
  return { [name]: value };
}
