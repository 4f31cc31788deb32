import { createArchive, type Part } from '@self-care/domain/export/archive';
import type { PartSize } from '@self-care/domain/export/partWriter';
import { localDateOf } from '@self-care/domain/localTime';
import { trackProgress, type Watcher } from '../../longTask';
import { MemberError } from '../../memberError';
import type { Vault } from '../vault/vault';
import { measureWork } from './writing/exportQueries';
import { writeMoods } from './writing/writeMoods';
import { writePhoneOnly } from './writing/writePhoneOnly';
import { writeRecords } from './writing/writeRecords';
import { writeVault } from './writing/writeVault';

const LONGEST_SYNC_MS = 20_000;

const NOT_SYNCED = {
  place: 'Anything new on another phone',
  reason: 'This phone couldn’t sync just now. If it is your only one, that makes no difference.',
};
const CACHE_EMPTIED = 'This phone ran short of space and cleared the file. Free some up first.';

export type ReadyPart = Part & { name: string; path: string };

type Options = Watcher & {
  syncNow(): Promise<unknown>;
  /** The file is removed as soon as this settles. */
  handOver(part: ReadyPart): Promise<void>;
  limits?: PartSize;
};

function nameOf({ number, isLast }: Part, now: Date): string {
  const isOnlyPart = number === 1 && isLast;
  return `Self Care export ${localDateOf(now)}${isOnlyPart ? '' : ` part ${number}`}.zip`;
}

/** Says whether it did. A poor connection must not keep a member from their own records. */
function tryToSync(syncNow: Options['syncNow']): Promise<boolean> {
  return new Promise((resolve) => {
    const giveUp = () => resolve(false);
    const timer = setTimeout(giveUp, LONGEST_SYNC_MS);
    void syncNow()
      .then(() => resolve(true), giveUp)
      .finally(() => clearTimeout(timer));
  });
}

/** Makes the export a part at a time. However it ends, it leaves no plain file behind. */
export async function exportAll(vault: Vault, options: Options): Promise<void> {
  const { db, files, clock, random, memberId } = vault;
  const { signal } = options;
  const now = clock.now();
  const folder = `${files.cacheFolderOf(memberId)}/export-${random.id()}`;
  const draft = `${folder}/draft`;

  async function append(bytes: Uint8Array): Promise<void> {
    signal.throwIfAborted();
    await files.append(draft, bytes);
  }

  async function take(part: Part): Promise<void> {
    // The system may empty the cache at any time, and appending would then begin a new file.
    if ((await files.sizeOf(draft)) !== part.bytes) throw new MemberError(CACHE_EMPTIED);
    const name = nameOf(part, now);
    const path = `${folder}/${name}`;
    await files.move(draft, path);
    await options.handOver({ ...part, name, path });
    await files.remove(path);
  }

  try {
    const archive = createArchive({ append, take }, now, options.limits);
    if (!(await tryToSync(options.syncNow))) archive.leaveOut(NOT_SYNCED);

    const advance = trackProgress(await measureWork(db), options);
    await writePhoneOnly(db, archive);
    await writeMoods(db, archive, advance);
    await writeRecords(db, archive, advance);
    await writeVault(vault, archive, advance, signal);
    await archive.end();
  } finally {
    await files.removeFolder(folder);
  }
}
