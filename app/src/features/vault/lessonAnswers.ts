// How a lesson's exercise keeps its answers in the Vault:
//
//   const { earlier, obstacle, save } = useLessonAnswers(lesson.id);
//   save({ title: exercise.title, type: 'journal', answers: [{ label: question, text }] });
//
// One visit to a lesson writes one entry, with each label in bold above its answer. Earlier
// entries are never touched, unless the lesson asks to `resume` one. Give the component that calls
// the hook the lesson's id as its `key`.

import { plainTextOf } from '@self-care/domain/vault/richText';
import { useMemo, useRef } from 'react';
import type { SaveState } from './editor/autosave';
import { useAutosave } from './editor/useAutosave';
import type { ReadableEntry } from './entries/entry';
import {
  type Answer,
  createLessonWriter,
  type LessonDraft,
  type LessonWriter,
} from './entries/lessonWriter';
import { listLessonEntries } from './entries/readEntries';
import { readKeyStatus } from './keys/keyStatus';
import { type Obstacle, obstacleOf } from './keys/writingKey';
import { useVault, useVaultQuery } from './useVault';

export type EarlierAnswers = {
  entry: ReadableEntry;
  localDate: string;
  /** As saved, blank ones too. Once edited in the Vault, it is the whole text with no label. */
  answers: Answer[];
};

export type LessonAnswers = {
  /** Newest first, with this visit's once it is saved. Until read: `<UnreadState query={query} />`. */
  earlier: EarlierAnswers[] | undefined;
  query: { isFetched: boolean; isError: boolean; refetch(): unknown };
  /**
   * Why nothing can be saved yet. For `phrase`, offer `navigate('EnterPhrase')`. `firstSync` passes
   * once a new phone has connected. A Vault that was never set up is no obstacle.
   */
  obstacle: Obstacle | null;
  /** Call it on every change. It saves within a second, and on leaving the screen or the app. */
  save(draft: LessonDraft): void;
  /**
   * Sends later saves to the entry that the form was filled in from, or with null to a new one.
   * It takes the entry as it was then, so that a change pulled since is not saved over.
   */
  resume(entry: ReadableEntry | null): void;
  /** When `failed`, show its `problem` and offer `flush`. Leaving the screen then asks first. */
  state: SaveState;
  flush(): Promise<boolean>;
};

function answersOf(entry: ReadableEntry): EarlierAnswers {
  const { localDate, text, lesson } = entry.content;
  if (lesson && !lesson.isEditedInVault) return { entry, localDate, answers: lesson.answers };
  return { entry, localDate, answers: [{ label: '', text: plainTextOf(text) }] };
}

export function useLessonAnswers(lessonId: string): LessonAnswers {
  const vault = useVault();
  const { state, schedule, flush } = useAutosave();
  const writer = useRef<LessonWriter | null>(null);
  const query = useVaultQuery(['lessonAnswers', lessonId], async () => ({
    entries: await listLessonEntries(vault, lessonId),
    obstacle: obstacleOf(await readKeyStatus(vault)),
  }));
  const entries = query.data?.entries;
  const earlier = useMemo(() => entries?.map(answersOf), [entries]);

  function save(draft: LessonDraft): void {
    const write = writer.current ?? createLessonWriter(vault, lessonId, null);
    writer.current = write;
    schedule(() => write(draft));
  }

  function resume(entry: ReadableEntry | null): void {
    void flush();
    writer.current = createLessonWriter(vault, lessonId, entry);
  }

  return { earlier, query, obstacle: query.data?.obstacle ?? null, save, resume, state, flush };
}
