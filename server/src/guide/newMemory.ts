import {
  memoryNote,
  type GuideRequest,
  type MemoryNote,
  type Turn,
} from '@self-care/domain/api/guide';
import { isUnsafeNote } from '@self-care/domain/safety/isUnsafeReply';
import { screenForRisk } from '@self-care/domain/safety/screenForRisk';
import { isFromMember } from './guideModel.ts';

/** Only the newest member message gives memory, and only the first time that it is assessed. */
export function roomForMemory({ messages, memoryRoom }: GuideRequest): number {
  return messages.findLast(isFromMember)?.isAssessed ? 0 : memoryRoom;
}

/** The model also sees earlier, flagged messages, and the member will read what it writes. */
function isFitToKeep(note: MemoryNote): boolean {
  if (!memoryNote.safeParse(note).success) return false;
  return screenForRisk(note.text) === 'none' && !isUnsafeNote(note.text);
}

/** The first four letters of each longer word, so that "walks" and "walking" are alike. */
function stemsOf(text: string): Set<string> {
  const words = text.toLowerCase().match(/\p{L}{4,}/gu) ?? [];
  return new Set(words.map((word) => word.slice(0, 4)));
}

/**
 * The model is told to use only the newest message. A note that it took from an earlier one anyway
 * may be one that the member deleted, or said while memory was paused.
 */
function isFromEarlierMessage(note: MemoryNote, messages: Turn[]): boolean {
  const stems = stemsOf(note.text);
  const sharedWith = (turn: Turn) => stems.intersection(stemsOf(turn.text)).size;
  const sharedWords = messages.filter(isFromMember).map(sharedWith);
  const sharedWithNewest = sharedWords.pop() ?? 0;
  // The guide may have quoted a note that has since been deleted.
  if (sharedWithNewest === 0) return messages.some((turn) => sharedWith(turn) > 0);
  return sharedWords.some((count) => count > sharedWithNewest);
}

function wordingOf(note: MemoryNote): string {
  return note.text.toLowerCase().replaceAll(/[\p{P}\s]/gu, '');
}

export function newMemory(proposed: MemoryNote[], request: GuideRequest): MemoryNote[] {
  const known = new Set(request.memory.map(wordingOf));
  const kept: MemoryNote[] = [];
  for (const { kind, text } of proposed) {
    const note = { kind, text: text.trim() };
    if (!isFitToKeep(note) || known.has(wordingOf(note))) continue;
    if (isFromEarlierMessage(note, request.messages)) continue;
    known.add(wordingOf(note));
    kept.push(note);
  }
  return kept.slice(0, roomForMemory(request));
}
