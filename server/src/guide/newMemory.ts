import { memoryNote, type GuideRequest, type MemoryNote } from '@self-care/domain/api/guide';
import { isUnsafeReply } from '@self-care/domain/safety/isUnsafeReply';
import { screenForRisk } from '@self-care/domain/safety/screenForRisk';
import { isFromMember } from './guideModel.ts';

/** Only the newest member message gives memory, and only the first time that it is assessed. */
export function roomForMemory({ messages, memoryRoom }: GuideRequest): number {
  return messages.findLast(isFromMember)?.isAssessed ? 0 : memoryRoom;
}

/** The model also sees earlier, flagged messages, and the member will read what it writes. */
function isFitToKeep(note: MemoryNote): boolean {
  if (!memoryNote.safeParse(note).success) return false;
  return screenForRisk(note.text) === 'none' && !isUnsafeReply(note.text);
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
    known.add(wordingOf(note));
    kept.push(note);
  }
  return kept.slice(0, roomForMemory(request));
}
