import { plainTextOf, type RichNode, type RichText, richTextOf } from '../../vault/richText.ts';
import type { Report } from '../imported.ts';
import { describeTags } from '../moodRecords.ts';
import { tidyText } from '../tidyText.ts';
import { type JournalEntry, richTextRuns } from './journalSchema.ts';
import { blocksOf } from './markdownBlocks.ts';
import { withoutMarkers } from './markers.ts';

/** The Mac app puts a zero-width space on each side of emphasis. Elsewhere, one may be meant. */
const SPACER = /\u200B(?=[*_~`])|(?<=[*_~`])\u200B/g;

export function readEntryText(
  entry: JournalEntry,
  report: Report,
): { title: string; text: RichText } {
  const blocks = readBlocks(entry, report);
  const heading = blocks[0]?.type === 'heading' ? blocks.shift() : undefined;

  const tags = entry.tags.filter(Boolean);
  const content = tags.length > 0 ? blocks.concat(richTextOf(describeTags(tags)).content) : blocks;

  return {
    title: heading ? plainTextOf(heading).replaceAll('\n', ' ') : '',
    text: content.length > 0 ? { type: 'doc', content } : richTextOf(''),
  };
}

function readBlocks({ text, richText }: JournalEntry, report: Report): RichNode[] {
  if (text !== '') return blocksOf(withoutMarkers(text).replace(SPACER, ''));
  if (richText === '') return [];
  try {
    return blocksOfRuns(richText);
  } catch {
    report('Its text was left out, because it is damaged.');
    return [];
  }
}

/** Day One's second copy of the text, which gives the words and the title but no other styling. */
function blocksOfRuns(json: string): RichNode[] {
  const { contents } = richTextRuns.parse(JSON.parse(json));
  const pieces = contents.map(({ text, embeddedObjects }) => {
    const embedded = embeddedObjects.map((object) => object.contents).filter(Boolean);
    return text ?? ['', ...embedded, ''].join('\n');
  });
  const words = tidyText(pieces.join(''));
  if (words === '') return [];

  const blocks = richTextOf(words).content;
  const opensWithHeading = contents.find(({ text }) => text?.trim())?.attributes?.line.header;
  if (opensWithHeading) blocks[0] = { ...blocks[0], type: 'heading' };
  return blocks;
}
