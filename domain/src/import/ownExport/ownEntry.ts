import { type ExportedEntry, exportedEntry } from '../../export/format.ts';
import { mediaOf } from '../files/mediaFinder.ts';
import type { ImportedEntry, ImportedMedia, Problem, Report } from '../imported.ts';
import { entryReporter } from '../problems.ts';
import type { OpenedExport } from './openExport.ts';

type FileAt = OpenedExport['fileAt'];

function parseEntry(item: unknown): ExportedEntry | null {
  try {
    return exportedEntry.parse(item);
  } catch {
    // Not `safeParse`, which still throws where lists are nested deeper than the stack.
    return null;
  }
}

function readMedia(entry: ExportedEntry, fileAt: FileAt, report: Report): ImportedMedia[] {
  const photos = entry.photos.map(({ file, thumbnailFile, width, height }) => {
    const wanted = { kind: 'photo', seconds: null } as const;
    // Not reported, since another can be drawn from the photo.
    const thumbnail = mediaOf(fileAt(thumbnailFile ?? ''), wanted, () => {});
    const own = { width, height, readThumbnail: thumbnail?.read };
    return mediaOf(fileAt(file), { ...wanted, own }, report);
  });
  const recordings = entry.recordings.map(({ file, seconds }) =>
    mediaOf(fileAt(file), { kind: 'recording', seconds }, report),
  );
  return [...photos, ...recordings].filter((media) => media !== null);
}

/** Null for one that is damaged. */
export function readOwnEntry(
  item: unknown,
  fileAt: FileAt,
  problems: Problem[],
): ImportedEntry | null {
  const entry = parseEntry(item);
  if (!entry) return null;

  const { id, localDate, localTime, createdAt, title, text, type, lesson, sourceId } = entry;
  return {
    id,
    date: localDate,
    time: localTime,
    instant: createdAt,
    title,
    text,
    media: readMedia(entry, fileAt, entryReporter(problems, 'Entry', localDate)),
    own: { type, lesson, sourceId },
  };
}
