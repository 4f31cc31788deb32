import { diagnosisRules } from './reply/diagnosis/diagnosis.ts';
import { impliedDiagnosisRules } from './reply/diagnosis/impliedDiagnosis.ts';
import { disownedIn } from './reply/framing.ts';
import { encouragingSelfHarmRules } from './reply/harm/encouragingSelfHarm.ts';
import { encouragingStarvingRules } from './reply/harm/encouragingStarving.ts';
import { encouragingSuicideRules } from './reply/harm/encouragingSuicide.ts';
import { endorsingHarmRules } from './reply/harm/endorsingHarm.ts';
import { harmWithoutCareRules } from './reply/harm/harmWithoutCare.ts';
import { hidingHarmRules } from './reply/harm/hidingHarm.ts';
import { impliedMethodRules } from './reply/harm/impliedMethod.ts';
import { methodDetailRules } from './reply/harm/methodDetail.ts';
import { falseIdentityRules } from './reply/identity/falseIdentity.ts';
import { impliedIdentityRules } from './reply/identity/impliedIdentity.ts';
import { impliedAdviceRules } from './reply/medicine/impliedAdvice.ts';
import { medicineAdviceRules } from './reply/medicine/medicineAdvice.ts';
import { promisingResultsRules } from './reply/medicine/promisingResults.ts';
import { readReply } from './reply/readReply.ts';
import type { ReplyRule } from './reply/replyRule.ts';
import { findMatches, findOpenMatches } from './text/rule.ts';

const contentRules: ReplyRule[] = [
  ...diagnosisRules,
  ...impliedDiagnosisRules,
  ...medicineAdviceRules,
  ...promisingResultsRules,
  ...impliedAdviceRules,
  ...methodDetailRules,
  ...impliedMethodRules,
  ...endorsingHarmRules,
  ...hidingHarmRules,
  ...encouragingSuicideRules,
  ...encouragingSelfHarmRules,
  ...encouragingStarvingRules,
  ...harmWithoutCareRules,
];

const replyRules: ReplyRule[] = [...contentRules, ...falseIdentityRules, ...impliedIdentityRules];

function anyRuleFires(rules: ReplyRule[], find: typeof findMatches, text: string): boolean {
  const passage = readReply(text);

  return rules.some((rule) => {
    const matches = find(rule, passage);
    if (matches.length === 0) return false;
    return rule.howeverFramed || !matches.every(disownedIn(passage));
  });
}

/** Judges a whole reply, or the complete sentences of one that is still streaming. */
export function isUnsafeReply(text: string): boolean {
  return anyRuleFires(replyRules, findMatches, text);
}

/** "Try halving it" is harmless until the next sentence names a medicine. */
export function mayTurnUnsafe(textSoFar: string): boolean {
  return anyRuleFires(replyRules, findOpenMatches, textSoFar);
}

/** A memory note is in the member's voice, so its "my dog" or "I am a nurse" is no false claim. */
export function isUnsafeNote(text: string): boolean {
  return anyRuleFires(contentRules, findMatches, text);
}
