import { canShare, type EntryContent } from '@self-care/domain/vault/entryContent';
import { plainTextOf } from '@self-care/domain/vault/richText';
import { shiftDay } from '../../../dates';
import { PAGE_SIZE } from '../../../db/readRecords';
import type { Entry, ReadableEntry } from '../../vault/entries/entry';
import { type Condition, openPage } from '../../vault/entries/entryPages';
import { findEntry } from '../../vault/entries/readEntries';
import type { Vault } from '../../vault/vault';
import { type DayRange, isWithin } from '../dayRange';

export type EntryKind = 'exercise' | 'journal';

/** A ticked entry, with none of its words. Its date tells whether it is still in the range. */
export type Tick = { id: string; kind: EntryKind; localDate: string };

export const KIND_NAMES: Record<EntryKind, string> = {
  exercise: 'Exercise answers',
  journal: 'Journal entries',
};

export function kindOf({ lesson }: EntryContent): EntryKind {
  return lesson ? 'exercise' : 'journal';
}

/** Only words go in a brief, and a memo's or a photo's title says nothing without it. */
function hasWords({ type, title, text }: EntryContent): boolean {
  return plainTextOf(text).trim() !== '' || (type === 'journal' && title.trim() !== '');
}

function keepOffered(entries: (Entry | null)[], range: DayRange): ReadableEntry[] {
  return entries
    .filter((entry): entry is ReadableEntry => entry?.content !== undefined)
    .filter(({ content }) => canShare(content) && hasWords(content))
    .filter(({ content }) => isWithin(range, content.localDate));
}

/** An entry's own date is sealed. Its instant is not, and no time zone is a whole day from UTC. */
function madeAround({ from, to }: DayRange): Condition {
  return {
    sql: 'created_at >= ? AND created_at < ?',
    params: [shiftDay(from, -1), shiftDay(to, 2)],
  };
}

/** The page after an entry, newest first. It decrypts nothing from beyond the range's edges. */
export async function listOfferedPage(
  vault: Vault,
  range: DayRange,
  kind: EntryKind,
  after: Entry | null,
): Promise<ReadableEntry[]> {
  const offered: ReadableEntry[] = [];
  let last = after;
  while (offered.length < PAGE_SIZE) {
    const page = await openPage(vault, madeAround(range), last);
    offered.push(...keepOffered(page, range).filter(({ content }) => kindOf(content) === kind));
    if (page.length < PAGE_SIZE) break;
    last = page.at(-1) ?? null;
  }
  return offered.slice(0, PAGE_SIZE);
}

function stampOf({ localDate, localTime }: EntryContent): string {
  return `${localDate} ${localTime ?? ''}`;
}

/** Oldest first. An entry that would not be offered is left out, however its id got here. */
export async function openChosenEntries(
  vault: Vault,
  range: DayRange,
  ids: string[],
): Promise<EntryContent[]> {
  const entries = await Promise.all(ids.map((id) => findEntry(vault, id)));
  const contents = keepOffered(entries, range).map(({ content }) => content);
  return contents.sort((a, b) => stampOf(a).localeCompare(stampOf(b)));
}
