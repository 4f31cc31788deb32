import { MemberError } from '../../app/src/memberError';
import { conversationSteps } from './conversationSteps';
import { editorStepsFor } from './editorSteps';
import { backUp, chooseMishapSteps } from './mishapSteps';
import { installPhone, launch } from './phone';
import { addRecord, importMoods, recordSteps } from './recordSteps';
import { syncFully, syncSteps } from './syncSteps';
import { addEntry, followPrompts, vaultSteps } from './vaultSteps';

const STEPS = 80;

const ownSteps = { conversations: conversationSteps, vault_entries: vaultSteps };

function chooseSteps({ dice, collection }) {
  const writing = ownSteps[collection] ?? recordSteps;
  const imports = dice.oneIn(40) ? [[1, importMoods]] : [];
  const mishaps = chooseMishapSteps({ dice, collection });
  return [writing, editorStepsFor(collection), syncSteps, imports, mishaps].flat();
}

async function relaunch(history, phone) {
  const { isTransaction } = phone.sqlite;
  history.tell(`${phone.name} is killed${isTransaction ? ' inside a transaction' : ''}`);
  // As SQLite does on opening the file again.
  if (isTransaction) phone.sqlite.exec('ROLLBACK');
  await launch(history, phone);
}

async function playStep(history, steps) {
  history.stepsLeft -= 1;
  const phone = history.dice.pick(history.phones);
  const { life } = phone.app;

  try {
    await history.dice.pickByWeight(steps)(history, phone);
  } catch (error) {
    // Kept for later, since a request that this step interrupted would pass it off as lost.
    const isExpected = life.isOver() || error instanceof MemberError;
    if (!isExpected) history.errors.push(error);
  }
  if (phone.app.life.isOver()) await relaunch(history, phone);
}

/** Plays any number of steps, usually none, in the middle of another. */
async function interrupt(history, steps) {
  history.depth += 1;
  while (history.stepsLeft > 0 && history.dice.oneIn(4)) await playStep(history, steps);
  history.depth -= 1;
}

async function shareFirstRecord(history) {
  const isVault = history.collection === 'vault_entries';
  const [first, ...others] = history.phones;
  await syncFully(history, first);
  if (isVault) await followPrompts(history, first);
  await (isVault ? addEntry : addRecord)(history, first);
  await syncFully(history, first);

  for (const phone of others) {
    await syncFully(history, phone);
    if (isVault) await followPrompts(history, phone);
  }
}

export async function play(history) {
  const steps = chooseSteps(history);
  history.meanwhile = () => interrupt(history, steps);
  for (const name of ['A', 'B', 'C']) history.phones.push(await installPhone(history, name));
  await backUp(history);

  if (history.dice.oneIn(4)) for (const phone of history.phones) await syncFully(history, phone);
  else await shareFirstRecord(history);

  history.stepsLeft = STEPS;
  while (history.stepsLeft > 0) await playStep(history, steps);
}
