import type { Archive } from '@self-care/domain/export/archive';
import { exportedRecordOf } from '@self-care/domain/export/exportedRecord';
import { plainCollections } from '@self-care/domain/export/format';
import type { Reader } from '../../../db/database';
import { readIdSecret } from '../../../db/idSecret';
import { type Advance, WORK } from '../../../longTask';
import { countInWords } from '../../../ui/inWords';
import { countRows, listRecordPage } from './exportQueries';

async function nameNewerRecords(db: Reader, archive: Archive): Promise<void> {
  const count = await countRows(db, 'unreadable_records');
  if (count === 0) return;
  archive.leaveOut({
    place: 'Saved with a newer app',
    reason: `This app can’t read ${countInWords(count, 'record')}. Update it, then export again.`,
  });
}

/** Every collection but the Vault's two. */
export async function writeRecords(db: Reader, archive: Archive, advance: Advance): Promise<void> {
  const idSecret = await readIdSecret(db);

  for (const collection of plainCollections) {
    let page = await listRecordPage(db, collection, null);
    while (page.length > 0) {
      for (const record of page) {
        const exported = exportedRecordOf(record, idSecret);
        if (exported === null) continue;
        await archive.makeRoomFor(exported);
        await archive.addRecord(collection, exported);
      }
      await advance(page.length * WORK.record);
      page = await listRecordPage(db, collection, page.at(-1) ?? null);
    }
  }
  await nameNewerRecords(db, archive);
}
