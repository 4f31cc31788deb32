import { phoneState } from '../../db/phoneState';
import type { Files } from '../../device/files/files';
import type { OpenedMember } from '../../member';
import {
  keepMissingModules,
  removeWithdrawnModules,
  updateKeptModules,
} from '../library/store/keptModules';
import { accessOf } from '../subscription/access';
import { cachedAccount } from '../subscription/accountStorage';
import { draftPlan, revisePlan } from './plan/planStorage';
import { readJourney } from './readJourney';

const STEPS_AHEAD = 10;

/** Remembered so that a module which the member removes stays away until the Journey moves on. */
const stepsFetchedFor = phoneState<string>('stepsFetchedFor');

async function fetchAhead(member: OpenedMember, files: Files): Promise<void> {
  const { db } = member;
  const steps = (await readJourney(db))?.steps ?? [];
  const ahead = steps.filter(({ status }) => status !== 'done').slice(0, STEPS_AHEAD);
  const ids = ahead.map(({ id }) => id).join();
  if (ahead.length === 0 || ids === (await stepsFetchedFor.read(db))) return;

  await keepMissingModules(
    member,
    files,
    ahead.map(({ moduleId }) => moduleId),
  );
  await db.transaction((tx) => stepsFetchedFor.write(tx, ids), 'background');
}

/** Runs in the background after any commit, so it must commit nothing when nothing has changed. */
export async function keepJourneyReady(
  member: OpenedMember,
  files: Files,
  now: Date,
): Promise<void> {
  const { db } = member;
  if (await draftPlan(db, now)) await db.transaction((tx) => revisePlan(tx, now));
  await removeWithdrawnModules(member, files);

  if (accessOf(await cachedAccount.read(db), now) !== 'full') return;
  await fetchAhead(member, files);
  await updateKeptModules(member, files);
}
