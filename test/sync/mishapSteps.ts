import { sql } from 'kysely';
import { MAX_STORED_BYTES } from '../../server/src/media/storageLimit.ts';
import { removeUnnamedFiles } from '../../server/src/media/sweepMedia.ts';
import { forgetPushes, restoreDatabase, restoreMedia, takeBackup } from './backups';
import { damageRow, findDamage } from './damage';
import { deliver } from './network';

const WRONG_TIMES = ['1970-01-01', '2026-12-31T23:59Z', '2027-01-08T09:05Z', '2099-06-01'];

function kill({ dice, tell }, phone) {
  const calls = dice.below(25);
  tell(`${phone.name} has ${calls} calls left to live`);
  phone.app.life.endAfter(calls);
}

function setClock({ dice, tell }, phone) {
  phone.now = new Date(dice.pick(WRONG_TIMES));
  tell(`${phone.name}’s clock says ${phone.now.toISOString()}`);
}

export async function deliverLate(history) {
  const { dice, lateRequests, tell } = history;
  if (lateRequests.length === 0) return;
  const [request] = lateRequests.splice(dice.below(lateRequests.length), 1);
  tell(`A late ${request.url.split('?')[0]} arrives`);
  await deliver(history, request);
}

export async function backUp({ server, session, backups, tell }) {
  tell(`The server takes backup ${backups.length}`);
  backups.push(await takeBackup(server, session.userId));
}

async function restore(history) {
  const { server, session, dice, backups, tell } = history;
  const number = dice.below(backups.length);
  const parts = dice.pick([['database'], ['media'], ['database', 'media'], ['database', 'media']]);
  tell(`The server restores its ${parts.join(' and ')} from backup ${number}`);
  history.hasServerLostData = true;

  if (parts.includes('media')) restoreMedia(server, backups[number]);
  if (parts.includes('database')) await restoreDatabase(server, backups[number]);
  else await forgetPushes(server, session.userId);
}

async function passWeeks({ server, session, tell }) {
  tell('Three weeks pass, and the server removes unnamed files');
  await sql`
    update media_files set unnamed_since = unnamed_since - interval '3 weeks'
    where user_id = ${session.userId}
  `.execute(server.db);
  await removeUnnamedFiles(server);
}

export async function setAccountFull({ server, session, tell }, isFull: boolean) {
  tell(isFull ? 'The account is full' : 'The account has room');
  await server.db
    .updateTable('users')
    .set({ record_bytes: isFull ? MAX_STORED_BYTES : 0 })
    .where('id', '=', session.userId)
    .execute();
}

const commonKinds = [
  [[4, kill]],
  [[1, setClock]],
  [[3, deliverLate]],
  [
    [1, backUp],
    [2, restore],
  ],
  [
    [2, damageRow],
    [2, findDamage],
  ],
];

const vaultKinds = [
  [[3, passWeeks]],
  [[1, (history) => setAccountFull(history, history.dice.oneIn(2))]],
];

/** A history has only some kinds of mishap, since one kind can hide what another would show. */
export function chooseMishapSteps({ dice, collection }) {
  const kinds = collection === 'vault_entries' ? [...commonKinds, ...vaultKinds] : commonKinds;
  return kinds.filter(() => !dice.oneIn(3)).flat();
}
