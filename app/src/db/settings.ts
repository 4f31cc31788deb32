import type { Setting, Settings } from '@self-care/domain/records/setting';
import type { Reader, Transaction } from './database';
import { listRecords } from './readRecords';
import { saveRecord } from './writeRecords';

export async function readSettings(db: Reader): Promise<Settings> {
  const records = await listRecords(db, 'settings', '');
  return Object.fromEntries(records.map(({ body }) => [body.name, body.value]));
}

export async function saveSetting(tx: Transaction, setting: Setting): Promise<void> {
  await saveRecord(tx, 'settings', setting.name, setting);
}
