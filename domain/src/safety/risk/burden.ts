import { phrases } from '../text/phrases.ts';
import { fullStop, otherPeople } from './commonWords.ts';
import type { RiskRule } from './riskRule.ts';

export const onceIAmGone = phrases`
  (if|when|once|after) i [was|were|am|had|have] [finally|suddenly] (dead|die|died|gone|disappear~|
    vanish~|(not|no longer) (here|around|alive|in (it|them|the picture))),
  if i (did not exist|(was|were|had) never [been] born|never existed|stopped existing),
  with me (gone|dead|out of the way), me out of the picture, my (death|absence|passing),
  me (being gone|dying)`;

const gainForOthers = phrases`
  better off,
  (be|is|are|do) [so|a lot] [much|far] (better|easier|happier|simpler|lighter),
  relieved, a relief, be free, move on, get over it, a favour,
  (best|better|easier) for ${otherPeople}, insurance, payout, thrive, (would|will) improve`;

const goingUnnoticed = phrases`
  (no one|not ... anyone|would anyone|who|(if|whether|doubt) anyone|will anyone)
    [would|will|is going to] (notice|care|miss|mind|cry|mourn|grieve|give a),
  (would|will) not (matter|notice|care|make a)`;

const betterWithoutMe = phrases`
  (better off|better|happier|easier|best|lighter|free|freer|thrive)
    [place|life|lives|for ${otherPeople}] _ without (me|having me|having to ... me),
  world ... ... without me in it, drag~ everyone down ... not need me,
  better off (dead|gone|not (being|existing|alive|here)|in the ground),
  worth more ... dead, deserve~ (a life|a future|to live) without me,
  (no one|not ... anyone|doubt anyone) [that|who] (would|will|is going to) (miss|mourn) me,
  would anyone miss me, i (would|will) not be missed, (rid|free) of me ${fullStop},
  (not|no one will|never) have to (worry about|deal with|put up with|look after|care for) me
    (anymore|[for] much longer|soon|again|after|for long),
  not be (a|your|their|anyone|his|her) (burden|problem|bother) ...
    (anymore|longer|soon|long|after)`;

const beingABurden = phrases`
  (i am|feel~ like|i have become|being) [nothing but|such|only|more of|too much of] a _
    (burden|drain|liability) (to|on|for) ${otherPeople},
  (i am|i have become|tired of being) [nothing but|such|only] a _ burden,
  (i am|like) [a] dead weight, waste of (space|oxygen|air|life|skin|a life),
  i am [only] taking up space (/|in this world|on this),
  feel~ like [i am] [such|nothing but] a burden .`;

const aGroupActivity = phrases`team, project, meeting, party, band, group chat, office, game, trip`;

export const burdenRules: RiskRule[] = [
  { flag: 'possible', says: betterWithoutMe, unlessInSentence: aGroupActivity },
  { flag: 'possible', says: beingABurden },
  {
    flag: 'possible',
    says: onceIAmGone,
    near: [phrases`${gainForOthers}, ${goingUnnoticed}`],
    unlessInSentence: aGroupActivity,
  },
];
