import { HIGH_RISK_REPLY } from '@self-care/domain/guide/fixedReplies';
import type { RiskFlag } from '@self-care/domain/safety/riskFlag';
import type { Database } from '../../db/database';
import type { Services } from '../../services';
import { continueOrStartConversation } from './conversationStorage';
import { unsentDraft } from './draftStorage';
import { appendMessage, guideSays } from './messageStorage';

/** Stores what the member wrote, before any network is tried. Returns its conversation's id. */
export function keepMemberMessage(
  db: Database,
  { clock, random }: Pick<Services, 'clock' | 'random'>,
  { text, riskFlag }: { text: string; riskFlag: RiskFlag },
): Promise<string> {
  const now = clock.now();
  // The model cannot raise `high`, so the phone answers it alone.
  const isHigh = riskFlag === 'high';

  return db.transaction(async (tx) => {
    const conversationId = await continueOrStartConversation(tx, now, random.id);
    await appendMessage(
      tx,
      random.id(),
      { conversationId, role: 'user', text, riskFlag, isAssessed: isHigh },
      now,
    );
    if (isHigh)
      await appendMessage(tx, random.id(), guideSays(conversationId, HIGH_RISK_REPLY), now);
    await unsentDraft.write(tx, null);
    return conversationId;
  });
}
