import type { SafetyPlanItem } from '@self-care/domain/records/safetyPlanItem';
import type { Database, Reader } from '../../db/database';
import { listRecords, type Stored } from '../../db/readRecords';
import { deleteOpened, type Opened, saveEdit } from '../../db/writeRecords';

export type StoredPlanItem = Stored<'safety_plan_items'>;

export function listPlanItems(db: Reader): Promise<StoredPlanItem[]> {
  return listRecords(db, 'safety_plan_items', 'ORDER BY created_at, id');
}

export async function savePlanItem(
  db: Database,
  opened: Opened,
  item: SafetyPlanItem,
): Promise<void> {
  await db.transaction((tx) => saveEdit(tx, 'safety_plan_items', opened, item));
}

export function deletePlanItem(db: Database, opened: Opened): Promise<void> {
  return db.transaction((tx) => deleteOpened(tx, 'safety_plan_items', opened));
}
