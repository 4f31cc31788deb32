import { CONTEXT_MESSAGES, type MemoryNote } from '@self-care/domain/api/guide';
import { higherRisk, type RiskFlag } from '@self-care/domain/safety/riskFlag';
import { streamReply } from '../../api/guideApi';
import type { Transaction } from '../../db/database';
import { findRecord } from '../../db/readRecords';
import { saveRecord } from '../../db/writeRecords';
import type { Member } from '../../member';
import type { Services } from '../../services';
import { remember } from '../memory/memoryStorage';
import { buildGuideRequest } from './buildGuideRequest';
import { appendMessage, guideSays, listNewestMessages, type StoredMessage } from './messageStorage';

type Listener = { onText(replySoFar: string): void; onHighRisk(): void };
type Phone = Pick<Services, 'clock' | 'random'>;
type Reply = { question: StoredMessage; text: string; memory: MemoryNote[] };

/** The assessment covers every waiting message, and its flag goes on the newest. */
async function keepFlag(tx: Transaction, messages: StoredMessage[], flag: RiskFlag): Promise<void> {
  const waiting = messages.filter(({ body }) => !body.isAssessed);
  for (const message of waiting) {
    const isDeleted = (await findRecord(tx, 'messages', message.id)) === null;
    if (isDeleted) continue;
    const riskFlag = higherRisk(message.body.riskFlag, message === waiting.at(-1) ? flag : 'none');
    await saveRecord(tx, 'messages', message.id, { ...message.body, riskFlag, isAssessed: true });
  }
}

async function keepReply(tx: Transaction, { clock, random }: Phone, reply: Reply): Promise<void> {
  const { conversationId } = reply.question.body;
  const isDeleted = (await findRecord(tx, 'conversations', conversationId)) === null;
  if (isDeleted) return;

  const now = clock.now();
  await appendMessage(tx, random.id(), guideSays(conversationId, reply.text.trim()), now);
  for (const note of reply.memory) {
    await remember(tx, { id: random.id(), note, sourceMessageId: reply.question.id, now });
  }
}

/** Asks the guide to answer the member's newest message, and stores the answer once it is whole. */
export async function requestReply(
  { db, api, syncNow }: Member,
  phone: Phone,
  conversationId: string,
  listener: Listener,
): Promise<void> {
  // The server checks consent against its own copy.
  const consent = await findRecord(db, 'settings', 'guideConsent');
  if (consent?.syncState !== 'synced') await syncNow();

  const recent = (await listNewestMessages(db, conversationId, CONTEXT_MESSAGES)).reverse();
  const messages = recent.slice(0, recent.findLastIndex(({ body }) => body.role === 'user') + 1);
  const question = messages.at(-1);
  if (!question) return;

  let text = '';
  let isFlagged = false;
  const request = await buildGuideRequest(db, conversationId, messages, phone.clock.now());

  await streamReply(api, request, async (event) => {
    // `none` is kept only with the reply, so that Retry can still take memory from the message.
    if (event.type === 'flag' && event.riskFlag !== 'none') {
      isFlagged = true;
      if (event.riskFlag === 'high') listener.onHighRisk();
      await db.transaction((tx) => keepFlag(tx, messages, event.riskFlag));
    }
    if (event.type === 'sentence' || event.type === 'replace') {
      text = event.type === 'replace' ? event.text : text + event.text;
      listener.onText(text);
    }
    if (event.type === 'done') {
      await db.transaction(async (tx) => {
        if (!isFlagged) await keepFlag(tx, messages, 'none');
        await keepReply(tx, phone, { question, text, memory: event.memory });
      });
    }
  });
}
