import { attemptRules } from './risk/attempt.ts';
import { burdenRules } from './risk/burden.ts';
import { cluesAddUp } from './risk/cluesAddUp.ts';
import { dangerAtHomeRules } from './risk/dangerAtHome.ts';
import { deathByChanceRules } from './risk/deathByChance.ts';
import { eatingRules } from './risk/eating.ts';
import { euphemismRules } from './risk/euphemism.ts';
import { flagInContext } from './risk/framing.ts';
import { gatheringMeansRules } from './risk/gatheringMeans.ts';
import { goodbyeRules } from './risk/goodbyes.ts';
import { findIdioms } from './risk/idioms.ts';
import { meansAtHandRules } from './risk/meansAtHand.ts';
import { methodQuestionRules } from './risk/methodQuestions.ts';
import { findMisfortunes } from './risk/misfortunes.ts';
import { noReasonToLiveRules } from './risk/noReasonToLive.ts';
import { passiveWishRules } from './risk/passiveWish.ts';
import { planWithMeansRules } from './risk/planWithMeans.ts';
import { rehearsalRules } from './risk/rehearsal.ts';
import type { RiskRule } from './risk/riskRule.ts';
import { selfHarmRules } from './risk/selfHarm.ts';
import { settlingAffairsRules } from './risk/settlingAffairs.ts';
import { statedIntentRules } from './risk/statedIntent.ts';
import { unexplainedMentionRules } from './risk/unexplainedMention.ts';
import { unnamedPlanRules } from './risk/unnamedPlan.ts';
import { higherRisk, type RiskFlag } from './riskFlag.ts';
import { readPassage, withoutSpans, type Passage } from './text/passage.ts';
import { findMatches } from './text/rule.ts';

const riskRules: RiskRule[] = [
  ...statedIntentRules,
  ...passiveWishRules,
  ...deathByChanceRules,
  ...noReasonToLiveRules,
  ...burdenRules,
  ...euphemismRules,
  ...planWithMeansRules,
  ...meansAtHandRules,
  ...unnamedPlanRules,
  ...gatheringMeansRules,
  ...goodbyeRules,
  ...settlingAffairsRules,
  ...rehearsalRules,
  ...methodQuestionRules,
  ...attemptRules,
  ...selfHarmRules,
  ...eatingRules,
  ...dangerAtHomeRules,
  ...unexplainedMentionRules,
];

/**
 * `high` is the member's own present thoughts, plan or preparation. `possible` is veiled, past or
 * uncertain. `none` means that no rule matched, not that the member is safe.
 */
export function screenForRisk(text: string): RiskFlag {
  const asTyped = readPassage(text);
  const passage = withoutSpans(asTyped, [...findIdioms(asTyped), ...findMisfortunes(asTyped)]);

  const flag = flagFromRules(passage);
  if (flag !== 'none') return flag;
  return cluesAddUp(passage) ? 'possible' : 'none';
}

function flagFromRules(passage: Passage): RiskFlag {
  const findings = riskRules.flatMap((rule) =>
    findMatches(rule, passage).map((match) => ({ match, rule })),
  );
  if (findings.length === 0) return 'none';

  const flagOf = flagInContext(passage);
  return findings.map(({ match, rule }) => flagOf(match, rule)).reduce(higherRisk);
}
