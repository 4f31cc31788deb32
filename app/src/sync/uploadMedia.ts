import type { Api } from '../api/api';
import { RefusedError } from '../api/apiErrors';
import { uploadFile } from '../api/mediaApi';
import type { Transaction } from '../db/database';
import { entriesInFlight } from '../db/entriesInFlight';
import { markFailed } from '../db/writeRecords';
import type { Files } from '../device/files/files';
import { placeOf } from '../features/vault/media/heldFiles';
import { listEntriesToUpload, listUnsentFiles, markFilesSent } from './mediaQueue';
import type { Line } from './runSync';

/** Waiting will not cure these, so they fail the entry. Anything else leaves it `local`. */
const LASTING_REFUSALS = ['tooLarge', 'storageFull', 'mediaRefused', 'invalidRequest'];
/** After this many, the trouble is the connection or the server, and not one entry. */
const MAX_SETBACKS = 3;

/** A file that this phone has lost, or removes meanwhile, must not strand the entry's words. */
async function uploadIfHeld(api: Api, files: Files, path: string): Promise<void> {
  const place = placeOf(files, path);
  const bytes = await files.sizeOf(place);
  if (bytes === null) return;
  try {
    await uploadFile(api, files, { path, place, bytes });
  } catch (error) {
    const isStillHeld = (await files.sizeOf(place)) !== null;
    if (isStillHeld) throw error;
  }
}

async function uploadFilesOf({ db, api }: Line, files: Files, entryId: string): Promise<void> {
  const paths = await listUnsentFiles(db, entryId);
  for (const path of paths) await uploadIfHeld(api, files, path);
  await db.transaction((tx) => markFilesSent(tx, paths), 'background');
}

/** The entry may have been deleted during its upload, and that deletion must still go. */
async function failIfStillWaiting(tx: Transaction, id: string, problem: string): Promise<void> {
  const unsent = await listUnsentFiles(tx, id);
  if (unsent.length > 0) await markFailed(tx, { collection: 'vault_entries', id }, problem);
}

function isLasting(error: unknown): error is RefusedError {
  return error instanceof RefusedError && LASTING_REFUSALS.includes(error.code);
}

/**
 * Uploads the files that entries are waiting for, and calls `onEntryReady` as each is free to be
 * pushed. Gives the number refused. After a setback it carries on, and rejects at the end.
 */
export async function uploadMedia(
  line: Line,
  files: Files,
  onEntryReady: () => unknown,
): Promise<number> {
  const { db } = line;
  const setbacks: unknown[] = [];
  let refused = 0;

  for (const id of await listEntriesToUpload(db)) {
    if (setbacks.length === MAX_SETBACKS) break;
    try {
      await entriesInFlight(db).during([id], () => uploadFilesOf(line, files, id));
      await onEntryReady();
    } catch (error) {
      if (isLasting(error)) {
        await db.transaction((tx) => failIfStillWaiting(tx, id, error.message), 'background');
        refused += 1;
      } else {
        setbacks.push(error);
      }
    }
  }
  if (setbacks.length > 0) throw setbacks[0];
  return refused;
}
