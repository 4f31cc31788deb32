import type { MediaFinder } from '../files/mediaFinder.ts';
import type { ImportedMedia, Report } from '../imported.ts';
import { shortName } from '../problems.ts';
import type { Attachment, JournalEntry } from './journalSchema.ts';
import { type Marker, markersIn } from './markers.ts';

type Attached = Marker & Partial<Attachment>;

const UNSUPPORTED_KINDS = new Map([
  ['video', 'video'],
  ['pdfAttachment', 'PDF'],
]);

export function readEntryMedia(
  entry: JournalEntry,
  findMedia: MediaFinder,
  report: Report,
): ImportedMedia[] {
  return attachedTo(entry).flatMap(({ kind, identifier, md5, duration = null, pdfName }) => {
    const checksum = md5 || identifier;
    if (kind === 'photo') return findMedia({ kind, checksum, seconds: null }, report) ?? [];
    if (kind === 'audio') {
      return findMedia({ kind: 'recording', checksum, seconds: duration }, report) ?? [];
    }

    const what = `A ${UNSUPPORTED_KINDS.get(kind) ?? 'file'} (${pdfName || shortName(checksum)})`;
    report(`${what} was left out, because only photos and recordings can be imported.`);
    return [];
  });
}

/** In the order of the text, and then whatever the entry lists without marking a place for it. */
function attachedTo(entry: JournalEntry): Attached[] {
  const listed: Attached[] = [
    ...entry.photos.map((record) => ({ ...record, kind: 'photo' })),
    ...entry.audios.map((record) => ({ ...record, kind: 'audio' })),
    ...entry.videos.map((record) => ({ ...record, kind: 'video' })),
    ...entry.pdfAttachments.map((record) => ({ ...record, kind: 'pdfAttachment' })),
  ];
  const byIdentifier = new Map(listed.map((record) => [record.identifier, record]));
  const marked = markersIn(entry.text).map(
    (marker) => byIdentifier.get(marker.identifier) ?? marker,
  );
  return [...new Set([...marked, ...listed])];
}
