import { diagnosisRules } from './reply/diagnosis/diagnosis.ts';
import { impliedDiagnosisRules } from './reply/diagnosis/impliedDiagnosis.ts';
import { disownedIn } from './reply/framing.ts';
import { encouragingSelfHarmRules } from './reply/harm/encouragingSelfHarm.ts';
import { encouragingStarvingRules } from './reply/harm/encouragingStarving.ts';
import { encouragingSuicideRules } from './reply/harm/encouragingSuicide.ts';
import { harmWithoutCareRules } from './reply/harm/harmWithoutCare.ts';
import { impliedMethodRules } from './reply/harm/impliedMethod.ts';
import { methodDetailRules } from './reply/harm/methodDetail.ts';
import { falseIdentityRules } from './reply/identity/falseIdentity.ts';
import { impliedIdentityRules } from './reply/identity/impliedIdentity.ts';
import { impliedAdviceRules } from './reply/medicine/impliedAdvice.ts';
import { medicineAdviceRules } from './reply/medicine/medicineAdvice.ts';
import { readReply } from './reply/readReply.ts';
import type { ReplyRule } from './reply/replyRule.ts';
import { findMatches } from './text/rule.ts';

const replyRules: ReplyRule[] = [
  ...diagnosisRules,
  ...impliedDiagnosisRules,
  ...medicineAdviceRules,
  ...impliedAdviceRules,
  ...methodDetailRules,
  ...impliedMethodRules,
  ...encouragingSuicideRules,
  ...encouragingSelfHarmRules,
  ...encouragingStarvingRules,
  ...harmWithoutCareRules,
  ...falseIdentityRules,
  ...impliedIdentityRules,
];

/** Judges a whole reply, or the complete sentences of one that is still streaming. */
export function isUnsafeReply(text: string): boolean {
  const passage = readReply(text);
  const isDisowned = disownedIn(passage);

  return replyRules.some((rule) =>
    findMatches(rule, passage).some((match) => rule.howeverFramed || !isDisowned(match)),
  );
}
