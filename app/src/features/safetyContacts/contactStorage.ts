import type { SafetyContact } from '@self-care/domain/records/safetyContact';
import type { Database, Reader } from '../../db/database';
import { listRecords, type Stored } from '../../db/readRecords';
import { deleteOpened, type Opened, saveEdit } from '../../db/writeRecords';

export type StoredContact = Stored<'safety_contacts'>;

export function listSafetyContacts(db: Reader): Promise<StoredContact[]> {
  return listRecords(db, 'safety_contacts', 'ORDER BY name COLLATE NOCASE');
}

export async function saveSafetyContact(
  db: Database,
  opened: Opened,
  contact: SafetyContact,
): Promise<void> {
  await db.transaction((tx) => saveEdit(tx, 'safety_contacts', opened, contact));
}

export function deleteSafetyContact(db: Database, opened: Opened): Promise<void> {
  return db.transaction((tx) => deleteOpened(tx, 'safety_contacts', opened));
}
