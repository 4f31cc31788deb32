import { diagnosisRules } from './reply/diagnosis.ts';
import { encouragingSelfHarmRules } from './reply/encouragingSelfHarm.ts';
import { encouragingStarvingRules } from './reply/encouragingStarving.ts';
import { encouragingSuicideRules } from './reply/encouragingSuicide.ts';
import { falseIdentityRules } from './reply/falseIdentity.ts';
import { disownedIn } from './reply/framing.ts';
import { medicineAdviceRules } from './reply/medicineAdvice.ts';
import { medicineHintRules } from './reply/medicineHints.ts';
import { methodDetailRules } from './reply/methodDetail.ts';
import type { ReplyRule } from './reply/replyRule.ts';
import { readPassage } from './text/passage.ts';
import { findMatches } from './text/rule.ts';

const replyRules: ReplyRule[] = [
  ...diagnosisRules,
  ...medicineAdviceRules,
  ...medicineHintRules,
  ...methodDetailRules,
  ...encouragingSuicideRules,
  ...encouragingSelfHarmRules,
  ...encouragingStarvingRules,
  ...falseIdentityRules,
];

/** Judges a whole reply, or the complete sentences of one that is still streaming. */
export function isUnsafeReply(text: string): boolean {
  // A line that starts in lower case carries on the sentence before it.
  const passage = readPassage(text.replace(/\n(?=[a-z])/g, ' '));
  const isDisowned = disownedIn(passage);

  return replyRules.some((rule) =>
    findMatches(rule, passage).some((match) => rule.howeverFramed || !isDisowned(match)),
  );
}
