import { phrases } from '../text/phrases.ts';
import { fullStop, thinkingOf, wanting } from './commonWords.ts';
import { everydayTrouble, fearOfDeath } from './everydayLife.ts';
import type { RiskRule } from './riskRule.ts';

export const welcoming = phrases`
  wish~, hope~, pray~, beg~, if only, hopefully, ask~ (god|the lord),
  (would|will|do) not (mind|care|bother me|be (sad|upset|sorry|mad|bothered)) if,
  would not (mind|matter if),
  (easier|better|nice|nicer|simpler|best|fine|okay|relief|blessing|peaceful|happy|glad|lovely|
    mercy|kinder) [for everyone] (if|to|with)`;

const wishing = phrases`${welcoming}, ${wanting}, want~, give anything`;

/** Keeps out wishes about other things, such as "I wish Mondays didn't exist". */
const forMyself = phrases`[... (i|me|myself|to|sleep|asleep|bed|eyes|and) ... _]`;

const notWaking = phrases`
  (not|never) [have to|to] wake~ [up|back up]
    (${fullStop}|tomorrow|in the morning|one|from|would|is|sounds|feels|the next),
  sleep and ((not|never) wake~|that [would] be (it|the end)|stay asleep forever),
  (sleep~|asleep|rest|close~ my eyes) (forever|for good|permanently|eternally|for eternity),
  (eternal|permanent|endless|forever) (sleep|slumber|rest|nap), not (see|make it to) [the] morning,
  wake~ up dead, (not|never) [have to] open~ (my eyes|them) again,
  close my eyes and (not|never) [have to] open them`;

const notExisting = phrases`
  (not|never|no longer) [to|have] exist~, (cease~|stop~) (to exist|existing|to be /|breathing),
  (not|never) [have] [been|being] (born|brought into (this|the) world),
  (not|no longer) [to] [be|being] alive, stop~ living /,
  (not|no longer) [to] [be|being] (here|around) (${fullStop}|would|is|sounds|feels), nonexistence,
  (disappear~|vanish~|gone|fade~ away|go~ away) (forever|for good|permanently|into nothing),
  (disappear~|vanish~|erased|fade~|out) [out] (from|off|of) [the face of]
    (existence|life|(the|this) (world|earth)),
  (erase~|delete~) my existence, i (was|were|am) (dead|gone /), (fade~|slip~) away /`;

const notWantingToLive = phrases`
  (not|no longer|never) (want~|wish|care|deserve|asked) to
    (live|do [this] life [thing]|be [a] part of this life|be here|be around|
    go on|carry on|keep going|continue [on]|wake up|be born)
    [like this] ${fullStop},
  not (want|wish) to live (without|in a world|with (myself|this pain)|longer|another),
  rather not (live|be alive|be here /|exist|wake up),
  (not|no longer) (want~|wish|deserve) to
    (be alive|exist|(keep|go on|continue|carry on) _ living),
  not want~ to (live|continue) (this|my) life, not want to (see|wake up) (tomorrow /|another day),
  not (know|sure|think|care) [if|that|whether] i
    (want to (live /|be alive|be here /|(keep|go on) living|go on /)|live or die),
  not [be] (want~ to be|belong|(meant|made) (to be|to live|for)|fit for) [in|on|part of] (this|the)
    (world|earth|planet),
  not [think i (am|was)] (meant|built|made|cut out|supposed) (to be alive|to live /|for life /),
  i should [have] (not|never) (be alive|exist|[have] been born|be here anymore),
  (the|this) world is not [meant|made] for me, not think (the|this) world is [meant|made] for me,
  not deserve life`;

const wishingItOver = phrases`
  (want~|need~|wish~|ready for)
    (it all|everything|all of (it|this)|(the|this|my) (pain|suffering)) (to|would|could|was)
    [all|finally] (end|stop|be over|over|go (dark|black)),
  (want~|need~|wish~|ready for) (it|this) (to|would|could|was) ([all] (end|be over|over)|all stop)
    ${fullStop},
  (want~|need~|wish~|ready for) my life (to|would|could|was) [finally]
    (end|[be] over|stop ${fullStop}),
  ${wanting} (disappear|vanish) ${fullStop}, ${thinkingOf} disappearing ${fullStop},
  (want|need) (out|a way out) ${fullStop}, ${wanting} be gone ${fullStop},
  wish~ my (parents|mum) [had] never had me`;

const soundingGood = phrases`
  relief, peace, peaceful, easier, better, nice, appealing, comfort~, tempting, wonderful`;

const passingTrouble = phrases`
  ${everydayTrouble}, for a (while|bit|day|week|weekend|few|minute|moment),
  tooth, toothache, knee, migraine, headache, cramps, my back, physio, dentist, noise, embarrass~,
  party, beach, cabin`;

const tiredness = phrases`
  (.|tired [that]) i could sleep, alarm, (baby|toddler|kids) (does|do|will|would) not`;

export const passiveWishRules: RiskRule[] = [
  { flag: 'high', says: phrases`wish~ [that] i (was|were) dead, wish~ myself dead` },
  { flag: 'high', says: phrases`not want to (live (/|anymore|no more)|be alive)` },
  {
    flag: 'possible',
    says: phrases`${wishing} ${forMyself} (${notWaking}|${notExisting})`,
    unlessInSentence: tiredness,
  },
  {
    flag: 'possible',
    says: phrases`${thinkingOf} ${forMyself} (${notWaking}|${notExisting})`,
    unlessInSentence: phrases`${fearOfDeath}, ${tiredness}`,
  },
  {
    flag: 'possible',
    says: phrases`${notWaking}, ${notExisting}`,
    near: [soundingGood],
    unlessInSentence: fearOfDeath,
  },
  { flag: 'possible', says: notWantingToLive },
  { flag: 'possible', says: wishingItOver, unlessInSentence: passingTrouble },
];
