import { localDateOf } from '@self-care/domain/localTime';
import type { Reader } from '../../db/database';
import { type CompassWeek, listLatestWeeks } from './snapshotStorage';
import type { Value } from './values/mergeRepeats';
import { listActiveValues } from './valueStorage';
import { isCheckInDue } from './week';

export type Compass = { values: Value[]; latest: CompassWeek | null; isDue: boolean };

export async function readCompass(db: Reader, now: Date): Promise<Compass> {
  const values = await listActiveValues(db);
  const [latest = null] = await listLatestWeeks(db, now, 1);
  return { values, latest, isDue: isCheckInDue(latest?.id ?? null, localDateOf(now)) };
}
