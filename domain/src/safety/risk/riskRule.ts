import type { Phrases } from '../text/phrases.ts';
import type { Rule } from '../text/rule.ts';

export type RiskRule = Rule & {
  /** The most that a match can raise. `framing.ts` may lower it. */
  flag: 'possible' | 'high';
  /** Counts even when someone else is the subject, as in "he gets violent". */
  aboutAnyone?: true;
};

/** Evidence too slight for a rule of its own. See `cluesAddUp.ts`. */
export type Clue = { says: Phrases; points: number };
