import { wordsIn } from './ledger';
import { statedRules } from './statedRules';

// Each takes the ledger's changes and the records that are left, and lists what is wrong.

function isSameRecord(a, b) {
  return a.collection === b.collection && a.id === b.id;
}

function wordsOnlyIn(body, other) {
  return wordsIn(body).filter((words) => !wordsIn(other).includes(words));
}

const wordsAddedBy = ({ seen, body }) => wordsOnlyIn(body, seen);
const wordsRemovedBy = ({ seen, body }) => wordsOnlyIn(seen, body);

/** The change itself, the one whose words it saw, and so on back. */
function lineageOf(change, changes) {
  const [seenWords] = wordsIn(change.seen);
  const parent = changes.find((other) => wordsAddedBy(other).includes(seenWords));
  return parent ? [change, ...lineageOf(parent, changes)] : [change];
}

function mayHaveYielded(change, changes) {
  const { yieldsTo } = statedRules[change.collection];
  const lineage = lineageOf(change, changes);
  return changes
    .filter((other) => isSameRecord(other, change) && other.phone !== change.phone)
    .some((rival) => !lineage.includes(rival) && yieldsTo(rival.body));
}

/** The changes that were surely saved, less the messages that went with a deleted conversation. */
function listPromised(changes) {
  const deletedIds = changes.filter(({ body }) => body === null).map(({ id }) => id);
  return changes.filter(({ isSure, body }) => isSure && !deletedIds.includes(body?.conversationId));
}

export function listLostWords(changes, records) {
  const accountedFor = new Set([...wordsIn(records), ...changes.flatMap(wordsRemovedBy)]);
  return listPromised(changes).flatMap((change) => {
    const gone = wordsAddedBy(change).filter((words) => !accountedFor.has(words));
    return gone.length > 0 && !mayHaveYielded(change, changes) ? gone : [];
  });
}

export function listLostRecords(changes, records) {
  const deletions = changes.filter(({ body }) => body === null);
  const accountedFor = [...records, ...deletions];
  return listPromised(changes).filter(
    (change) => !accountedFor.some((other) => isSameRecord(other, change)),
  );
}

/** A choice that can be undone has to win only if it was the member's last word on the matter. */
export function listDefeatedWinners(changes, records) {
  return changes.filter((change) => {
    const { wins, canBeUndone } = statedRules[change.collection];
    if (!change.isSure || !wins(change.body)) return false;

    const isLast = change === changes.findLast((other) => isSameRecord(other, change));
    const outcome = records.find((record) => isSameRecord(record, change))?.body ?? null;
    return (isLast || !canBeUndone) && !wins(outcome);
  });
}

/** Words that were removed and came back, or that stand twice. Joining two snapshots does both. */
export function listSurplusWords(changes, records) {
  const inPlace = changes.filter(({ isSure, isInCopy }) => isSure && !isInCopy);
  const removed = new Set(inPlace.flatMap(wordsRemovedBy));
  const left = wordsIn(records.filter(({ collection }) => collection !== 'compass_snapshots'));
  return left.filter((words, place) => removed.has(words) || left.indexOf(words) < place);
}
