import type { Part } from '@self-care/domain/export/archive';

const CHECK_FIRST =
  'Check that it has arrived where you put it. The app’s own copy is removed when you go on.';

/** In powers of ten, as a phone's file manager counts. */
export function describeSize(bytes: number): string {
  if (bytes < 1e6) return `${Math.ceil(bytes / 1e3)} KB`;
  return bytes < 1e9 ? `${(bytes / 1e6).toFixed(1)} MB` : `${(bytes / 1e9).toFixed(1)} GB`;
}

export function wordsFor(part: Part, wasOffered: boolean): { title: string; hint: string } {
  if (wasOffered) return { title: 'Is it safely saved?', hint: CHECK_FIRST };

  const next =
    part.leftOut.length > 0
      ? 'It may not hold everything. See below, then choose where to keep it.'
      : 'Choose somewhere private to keep it.';
  if (part.number === 1 && part.isLast) return { title: 'Your export is ready', hint: next };

  const place = part.isLast ? 'This is the last part.' : 'There is too much for one file.';
  return { title: `Part ${part.number} is ready`, hint: `${place} ${next}` };
}
