import { localStampOf } from '@self-care/domain/localTime';
import { blankContent } from '@self-care/domain/vault/entryContent';
import { openEntry } from '../../app/src/features/vault/entries/entry';
import { deleteEntry, newSlot } from '../../app/src/features/vault/entries/writeEntries';
import { readKeyStatus } from '../../app/src/features/vault/keys/keyStatus';
import { adoptPhrase, enterPhrase } from '../../app/src/features/vault/keys/recovery';
import { createPhrase } from '../../app/src/features/vault/keys/recoveryPhrase';
import { obstacleOf } from '../../app/src/features/vault/keys/writingKey';
import { keepPhotos, removePhoto } from '../../app/src/features/vault/media/keepMedia';
import { readMedia } from '../../app/src/features/vault/media/readMedia';
import { pickRecord } from './recordSteps';

/** An entry that this phone can open. For the ledger, its `body` is what the member reads. */
export async function pickEntry(history, phone) {
  const record = await pickRecord(history, phone);
  const entry = record && (await openEntry(phone.app.vault, record));
  return entry?.content ? { ...entry, body: entry.content } : null;
}

async function makePhrase({ dice, phrases, tell }, phone) {
  tell(`${phone.name} makes a new phrase`);
  phrases.push(createPhrase(dice));
  await adoptPhrase(phone.app.vault, phrases.at(-1));
}

export async function enterPhrases({ phrases, tell }, phone) {
  tell(`${phone.name} enters the member’s phrases`);
  for (const phrase of phrases) await enterPhrase(phone.app.vault, phrase);
}

/** Does what the Vault's screens ask for, and no more. */
export async function followPrompts(history, phone) {
  const { vault } = phone.app;
  if ((await readKeyStatus(vault)).hasMissingKeys) await enterPhrases(history, phone);
  if ((await readKeyStatus(vault)).needs === 'setup') await makePhrase(history, phone);
}

/** `save` gets the entry with new words in its title. */
function retitle({ ledger }, phone, entry, save) {
  const content = { ...entry.content, title: ledger.newWords() };
  return ledger.record(phone, entry, content, () => save({ ...entry, content }));
}

async function saveWithPhotos(history, phone, entry) {
  const { vault, photos } = phone.app;
  const added = await photos.choose(history.dice.below(2));
  if (added.length > 0) history.tell(`${phone.name} chooses a photo`);
  await retitle(history, phone, entry, (edited) => keepPhotos(vault, edited, added));
}

export async function addEntry(history, phone) {
  if (obstacleOf(await readKeyStatus(phone.app.vault))) return;
  const slot = newSlot(history.dice.id(), phone.now);
  const content = blankContent('journal', localStampOf(phone.now));
  await saveWithPhotos(history, phone, { ...slot, collection: 'vault_entries', content });
}

async function edit(history, phone) {
  const entry = await pickEntry(history, phone);
  await (entry ? saveWithPhotos(history, phone, entry) : addEntry(history, phone));
}

async function dropPhoto(history, phone) {
  const entry = await pickEntry(history, phone);
  const photo = entry && history.dice.pick(entry.content.photos);
  if (!photo) return;
  history.tell(`${phone.name} removes a photo`);
  history.removedFiles.push(photo.path, photo.thumbnailPath);
  await retitle(history, phone, entry, (edited) => removePhoto(phone.app.vault, edited, photo));
}

async function remove(history, phone) {
  const entry = await pickEntry(history, phone);
  if (!entry) return;
  history.removedFiles.push(...entry.mediaPaths);
  await history.ledger.record(phone, entry, null, () => deleteEntry(phone.app.vault, entry));
}

async function viewFile(history, phone) {
  const path = history.dice.pick((await pickEntry(history, phone))?.mediaPaths ?? []);
  if (!path) return;
  history.tell(`${phone.name} views ${path.slice(-32)}`);
  await readMedia(phone.app.vault, path);
}

export const vaultSteps = [
  [2, followPrompts],
  [1, makePhrase],
  [1, addEntry],
  [6, edit],
  [1, dropPhoto],
  [2, remove],
  [2, viewFile],
];
