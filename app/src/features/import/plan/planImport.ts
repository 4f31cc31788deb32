import { arrivalsOf } from '@self-care/domain/import/arrivals';
import type { Imported, Problem } from '@self-care/domain/import/imported';
import { giveWay } from '@self-care/domain/import/inTurns';
import { entryReporter } from '@self-care/domain/import/problems';
import { hasCaughtUp } from '../../../db/hasCaughtUp';
import { readIdSecret } from '../../../db/idSecret';
import { readKeyStatus } from '../../vault/keys/keyStatus';
import type { Obstacle } from '../../vault/keys/writingKey';
import type { Vault } from '../../vault/vault';
import { followDeletions } from './followDeletions';
import type { Plan, PlannedEntry } from './plan';
import { planEntry } from './planEntry';
import { planPlaces, planValues } from './planPhoneOnly';
import { planRecords } from './planRecords';
import { planSettings } from './planSettings';
import { fitMemory, fitValues } from './withinLimits';

/** Until the first pull ends, there is no telling what is already in the account or was deleted. */
export async function findObstacle(vault: Vault, hasEntries: boolean): Promise<Obstacle | null> {
  if (!(await hasCaughtUp.read(vault.db))) return 'firstSync';
  return hasEntries && (await readKeyStatus(vault)).needs === 'phrase' ? 'phrase' : null;
}

/** Compares a file with the account, and saves nothing. It may give what has to happen first. */
export async function planImport(vault: Vault, imported: Imported): Promise<Plan | Obstacle> {
  const { db } = vault;
  const idSecret = await readIdSecret(db);
  const arrivals = await arrivalsOf(imported, idSecret);
  const obstacle = await findObstacle(vault, arrivals.entries.length > 0);
  if (obstacle) return obstacle;

  const problems: Problem[] = [];
  const settings = await planSettings(db, arrivals.records, problems);
  const unfitted = settings.planned.concat(await planRecords(db, arrivals.records, idSecret));
  const records = await fitValues(db, await fitMemory(db, unfitted, problems), problems);

  const entries: PlannedEntry[] = [];
  for (const entry of arrivals.entries) {
    const report = entryReporter(problems, 'Entry', entry.content.localDate);
    const planned = await planEntry(vault, entry, report);
    if (planned) entries.push(planned);
    await giveWay();
  }

  const values = await planValues(db, imported.phoneOnly?.values ?? []);
  const places = await planPlaces(db, imported.phoneOnly?.places ?? []);

  const inFile = arrivals.records.length + arrivals.entries.length;
  return {
    ...followDeletions({ records, entries, values, places }),
    heldCount: inFile - settings.lapsedCount - unfitted.length - entries.length,
    problems: imported.problems.concat(problems),
  };
}
