import type { ImportedMedia, Report } from '../imported.ts';
import { MEDIA_LIMIT } from '../limits.ts';
import { shortName } from '../problems.ts';
import type { ImportFile } from './importSource.ts';

type WantedMedia = Pick<ImportedMedia, 'kind' | 'seconds'> & { checksum: string };

/** Gives the file, or reports why it is left out and gives null. */
export type MediaFinder = (wanted: WantedMedia, report: Report) => ImportedMedia | null;

/** Both apps name a file by its checksum. Its folder and extension cannot be relied on. */
export function createMediaFinder(files: ImportFile[]): MediaFinder {
  const byChecksum = new Map(files.map((file) => [stemOf(file.name), file]));

  return ({ checksum, ...wanted }, report) =>
    mediaOf(byChecksum.get(stemOf(checksum)), wanted, report);
}

export function mediaOf(
  file: ImportFile | undefined,
  wanted: Pick<ImportedMedia, 'kind' | 'seconds' | 'own'>,
  report: Report,
): ImportedMedia | null {
  const { kind } = wanted;
  if (!file || file.size === 0) {
    report(`A ${kind} was left out, because its file is missing from the export.`);
    return null;
  }
  if (file.size > MEDIA_LIMIT.bytes) {
    report(
      `A ${kind} (${shortName(file.name)}) was left out, because it is over ${MEDIA_LIMIT.label}.`,
    );
    return null;
  }
  return { ...wanted, name: file.name, size: file.size, read: file.read };
}

function stemOf(name: string): string {
  return name.replace(/(?<=.)\.\w+$/, '').toLowerCase();
}
