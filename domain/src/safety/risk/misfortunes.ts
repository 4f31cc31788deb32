import { findPhrases } from '../text/findPhrases.ts';
import type { Passage, Span } from '../text/passage.ts';
import { phrases } from '../text/phrases.ts';
import { endsInside } from '../text/rule.ts';

const aVenture = phrases`
  job, exam~, interview~, business, career, surgery, operation, wedding, promotion, mortgage,
  project, deployment, retirement, (driving|blood) test`;

const goneWrong = phrases`
  (fail~|lose~|ruin~|blow~|botched|since|can not (afford|pay)|behind on|cancelled)
    [my|the|our|all my] ${aVenture},
  ${aVenture} [has|have] (failed|went (under|wrong|badly)|is (over|ruined|failing|off)|collapsed)`;

/**
 * A plan that went wrong is a cause of risk, and no innocent reason for it. Only the plan's name is
 * returned, because a rule may need the words around it, as in "I've been cutting since my exams".
 */
export function findMisfortunes(passage: Passage): Span[] {
  return findPhrases(aVenture, passage).filter(endsInside(goneWrong, passage));
}
