import { type GuideRequest, MEMORY_ITEMS_PER_CONVERSATION } from '@self-care/domain/api/guide';
import { localStampOf } from '@self-care/domain/localTime';
import { MAX_MEMORY_ITEMS } from '@self-care/domain/records/memoryItem';
import type { Reader } from '../../db/database';
import { readSettings } from '../../db/settings';
import { listMemoryItems } from '../memory/memoryStorage';
import { countRememberedFrom, type StoredMessage } from './messageStorage';

/** Everything that leaves the phone for the guide is gathered here. `messages` are oldest first. */
export async function buildGuideRequest(
  db: Reader,
  conversationId: string,
  messages: StoredMessage[],
  now: Date,
): Promise<GuideRequest> {
  const memory = await listMemoryItems(db);
  const { memoryPaused } = await readSettings(db);
  const room = MEMORY_ITEMS_PER_CONVERSATION - (await countRememberedFrom(db, conversationId));

  return {
    messages: messages.map(({ body: { role, text, riskFlag, isAssessed } }) => ({
      role,
      text,
      riskFlag,
      isAssessed,
    })),
    memory: memory.slice(0, MAX_MEMORY_ITEMS).map(({ body: { kind, text } }) => ({ kind, text })),
    memoryRoom: memoryPaused ? 0 : Math.max(0, room),
    ...localStampOf(now),
  };
}
