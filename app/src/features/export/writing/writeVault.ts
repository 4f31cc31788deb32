import type { Archive } from '@self-care/domain/export/archive';
import { createPathMaker } from '@self-care/domain/export/entryPaths';
import { readIdSecret } from '../../../db/idSecret';
import { type Advance, WORK } from '../../../longTask';
import { listEntryPage } from '../../vault/entries/readEntries';
import { describeStamp, stampOf } from '../../vault/entries/wording';
import type { Vault } from '../../vault/vault';
import { createMediaSource } from './mediaSource';
import { OBSTACLES } from './obstacles';
import { writeEntry } from './writeEntry';

export async function writeVault(
  vault: Vault,
  archive: Archive,
  advance: Advance,
  signal: AbortSignal,
): Promise<void> {
  const job = {
    archive,
    advance,
    idSecret: await readIdSecret(vault.db),
    pathsFor: createPathMaker(),
    seek: createMediaSource(vault, signal),
  };

  let page = await listEntryPage(vault, null);
  while (page.length > 0) {
    for (const entry of page) {
      if (entry.content) await writeEntry(entry, job);
      else {
        const place = `Vault entry from ${describeStamp(stampOf(entry), 'd MMMM yyyy', true)}`;
        archive.leaveOut({ place, reason: OBSTACLES[entry.unreadable] });
      }
      await advance(WORK.entry);
    }
    page = await listEntryPage(vault, page.at(-1) ?? null);
  }
}
