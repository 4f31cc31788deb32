import type { ExportedEntry } from '@self-care/domain/export/format';
import { readableTextOf } from '@self-care/domain/export/readableText';
import { describeStamp } from '../../vault/entries/wording';

/** An entry as a page that anything can open. */
export function entryTextOf(entry: ExportedEntry): string {
  const heading = [
    entry.title.trim(),
    entry.type === 'letter' ? 'An unsent letter' : '',
    describeStamp(entry, 'EEEE d MMMM yyyy', true),
  ];
  const attached = [...entry.photos, ...entry.recordings].map(
    ({ file }) => `With this entry: ${file.slice(file.lastIndexOf('/') + 1)}`,
  );

  const sections = [
    heading.filter(Boolean).join('\n'),
    readableTextOf(entry.text),
    attached.join('\n'),
  ];
  return `${sections.filter(Boolean).join('\n\n')}\n`;
}
