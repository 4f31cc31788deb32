import { read } from '@self-care/domain/import/testFiles';
import { unzipSync } from 'fflate';
import { listRecords } from '../../app/src/db/readRecords';
import { deleteRecord } from '../../app/src/db/writeRecords';
import { exportAll } from '../../app/src/features/export/exportAll';
import { additionsOf } from '../../app/src/features/import/plan/plan';
import { planImport } from '../../app/src/features/import/plan/planImport';
import { saveImport } from '../../app/src/features/import/save/saveImport';
import { listEntryPage } from '../../app/src/features/vault/entries/readEntries';
import { readMedia } from '../../app/src/features/vault/media/readMedia';
import { textOf } from '../fakes/bytes';
import { onboardedPhone } from './signedInPhone';

const unwatched = { signal: new AbortController().signal, onProgress() {} };

/** Each part, with its `zip` and the `files` in that by path. */
export async function exportParts(phone, options = {}) {
  const parts = [];
  async function handOver(part) {
    const zip = await phone.files.read(part.path);
    parts.push({ ...part, zip, files: unzipSync(zip) });
  }
  await exportAll(phone.vault, { ...unwatched, syncNow: phone.sync, handOver, ...options });
  return parts;
}

export async function exportOf(phone) {
  const [part] = await exportParts(phone);
  return part;
}

/** The export of a new account, once `prepare` has had its phone. */
export async function zipFrom(prepare) {
  const phone = await onboardedPhone();
  await prepare(phone);
  return (await exportOf(phone)).zip;
}

export async function planFor(phone, file) {
  return planImport(phone.vault, await read(file));
}

export function savePlan(phone, plan, { accepted = [], ...watcher } = {}) {
  const additions = additionsOf(plan, accepted);
  return saveImport(phone.vault, phone.photos, additions, { ...unwatched, ...watcher });
}

export async function importInto(phone, file, options) {
  return savePlan(phone, await planFor(phone, file), options);
}

/** The newest entries, with what each of their files holds in place of its path. */
export async function entriesOn({ vault }) {
  const open = async (path) => textOf(await readMedia(vault, path));
  const entries = [];
  for (const { id, createdAt, content } of await listEntryPage(vault, null)) {
    if (!content) continue;
    const entry = { id, createdAt, ...content, photos: [], recordings: [] };
    for (const { path, thumbnailPath, ...size } of content.photos) {
      entry.photos.push({ ...size, jpeg: await open(path), thumbnail: await open(thumbnailPath) });
    }
    for (const { path, seconds } of content.recordings) {
      entry.recordings.push({ seconds, sound: await open(path) });
    }
    entries.push(entry);
  }
  return entries;
}

export async function deleteAll({ db }, collection) {
  for (const { id } of await listRecords(db, collection, '')) {
    await db.transaction((tx) => deleteRecord(tx, collection, id));
  }
}

export function plainFilesOn({ files }) {
  return [...files.contents.keys()].filter((path) => path.startsWith('cache/'));
}
