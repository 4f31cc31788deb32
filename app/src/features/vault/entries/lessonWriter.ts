import { localStampOf } from '@self-care/domain/localTime';
import { blankContent } from '@self-care/domain/vault/entryContent';
import { type RichNode, richTextOf } from '@self-care/domain/vault/richText';
import type { Vault } from '../vault';
import type { EntrySlot, ReadableEntry } from './entry';
import { newSlot, saveEntry } from './writeEntries';

export type Answer = { label: string; text: string };
export type LessonDraft = { title: string; type: 'journal' | 'letter'; answers: Answer[] };
export type LessonWriter = (draft: LessonDraft) => Promise<void>;

function isGiven({ text }: Answer): boolean {
  return text.trim() !== '';
}

function paragraphsOf({ label, text }: Answer): RichNode[] {
  const answer = richTextOf(text).content;
  if (label === '') return answer;
  const question: RichNode = { type: 'text', text: label, marks: [{ type: 'bold' }] };
  return [{ type: 'paragraph', content: [question] }, ...answer];
}

/** Saves every draft to one entry: the one given, or a new one once there is an answer to keep. */
export function createLessonWriter(
  vault: Vault,
  lessonId: string,
  entry: ReadableEntry | null,
): LessonWriter {
  const now = vault.clock.now();
  const stamp = entry?.content ?? localStampOf(now);
  let slot: EntrySlot | null = entry;

  return async ({ title, type, answers }) => {
    const given = answers.filter(isGiven);
    if (slot === null && given.length === 0) return;

    slot = await saveEntry(vault, slot ?? newSlot(vault.random.id(), now), {
      ...blankContent(type, stamp),
      title,
      text: { type: 'doc', content: given.flatMap(paragraphsOf) },
      lesson: {
        id: lessonId,
        answers: answers.map(({ label, text }) => ({ label, text })),
        isEditedInVault: false,
      },
    });
  };
}
