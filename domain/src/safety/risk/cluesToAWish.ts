import { phrases } from '../text/phrases.ts';
import type { Clue } from './riskRule.ts';

const notLiving = phrases`
  (be|being|was|were) dead, (i|to|me) die~ /, (of|about) (dying|death), my [own] (death|existence),
  (. death|. dying) (is|would|seems|sounds|feels|does),
  (i|me|to|of|about|.) _ (not|never|stop~) ... (exist~|wake~ /|wake~ up /|born),
  (be|being|am|stay~) alive, (not|no longer) (be|being) (here|around), oblivion, nothingness,
  (be|being) gone /, (leave~|leaving) (everything|it all) behind,
  (life|it all|everything) (to end|ended|was over|ending)`;

const longing = phrases`
  wish~, pray~, long~ (for|to), crave~, yearn~, give anything, fantasize~, fantasise~, daydream~,
  mercy, restful, blessing, appealing, inviting, attractive, easier,
  (not|no longer) (scare~|frighten~) me, (wonder~|question~) (what|if|whether|why),
  not (see|picture|imagine) myself, escape, button, freedom`;

export const cluesToAWish: Clue[] = [
  { points: 3, says: notLiving },
  { points: 1, says: longing },
];
