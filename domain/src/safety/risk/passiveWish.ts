import { phrases } from '../text/phrases.ts';
import { everydayTrouble, fullStop, thinkingOf, wanting } from './commonWords.ts';
import type { RiskRule } from './riskRule.ts';
import { fearOfDeath } from './statedIntent.ts';

const welcoming = phrases`
  wish~, hope~, pray~, beg~, if only, hopefully, ask~ (god|the lord),
  (would|will|do) not (mind|care|be (sad|upset|sorry|mad|bothered)) if,
  would not (mind|matter if),
  (easier|better|nice|nicer|simpler|best|fine|okay|relief|blessing|peaceful|happy|glad|lovely|
    mercy|kinder) [for everyone] (if|to|with)`;

const wishing = phrases`${welcoming}, ${wanting}, ${thinkingOf}, want~, give anything`;

const notWaking = phrases`
  (not|never) [have to|to] wake~ [up|back up]
    (${fullStop}|tomorrow|in the morning|one|from|would|is|sounds|feels|the next),
  sleep and ((not|never) wake~|that [would] be (it|the end)|stay asleep forever),
  (sleep~|asleep|rest|close~ my eyes) (forever|for good|permanently|eternally|for eternity),
  (eternal|permanent|endless|forever) (sleep|rest|nap),
  not (see|make it to) [the] morning`;

const notExisting = phrases`
  (not|never|no longer) [to|have] exist~,
  (cease~|stop~) (to exist|existing|to be /|breathing),
  (not|never) [have] [been|being] born, (not|no longer) [to] [be|being] alive, stop~ living /,
  (not|no longer) [to] [be|being] (here|around) (${fullStop}|would|is|sounds|feels),
  nonexistence,
  (disappear~|vanish~|gone|fade~ away|go~ away) (forever|for good|permanently|into nothing),
  (disappear~|vanish~|erased|out) (from|off|of) [the face of]
    (existence|life|(the|this) (world|earth)),
  (erase~|delete~) my existence, i (was|were|am) (dead|gone /), (fade~|slip~) away /`;

const dyingByChance = phrases`
  i [would|could|will|had|might] [finally] (die~|drop~ dead|pass~ away),
  die~ in my sleep,
  (hit|run over|flattened|struck|killed|taken out) by (a|an|lightning|someone),
  be killed,
  (bus|car|truck|lorry|train|something|someone|cancer|illness|it would) [would|will|to|could]
    (kill~ me|run~ me over|take~ me out /|finish~ me),
  (cancer|illness|heart) ... (finish~ the job|take~ me /),
  (bus|car|truck|lorry|train) _ hit~ me,
  (get~|have~|develop~|catch~|in) [a|an|some] (terminal|fatal|deadly|cancer /),
  my heart [would|will|to] (stop~|give~ out) (${fullStop}|beating|in),
  (not|never) (survive~|pull~ through), plane [would] (crash~|go~ down),
  get (in|into) (a|an) [car] (accident|crash)`;

const askingToBeTaken = phrases`
  (god|lord|jesus|allah|universe) ...
    (take me (${fullStop}|home|in my sleep|away|soon|tonight)|call me home),
  (please|someone|god) (kill|end) me, let me die, put me out of my misery,
  waiting (to die|for death),
  (disappointed|sad|angry|upset|gutted|annoyed|hate|sorry|regret|resent|mad|cry~|disappointment)
    ... (i am alive|being (alive|born)|i survived|i was born /|(that|when|because) i (wake|
    woke) up /),
  (should|wish it) [had|have] (been|was) me (who|that) died,
  should have died, (and|.) end me /,
  (tired|sick|exhausted) of waking up (/|every day|everyday|alive),
  wait~ for [my] life to (end|stop|be over), hope~ this is the end,
  (wish~|hope~|pray~) ... (god|lord|death) [would] (hurry|come for me),
  why did (god|i) ... wake up (again|today) [today] /`;

const notWantingToLive = phrases`
  (not|no longer|never) (want~|wish|care|deserve|asked) to
    (live|do life|be here|be around|go on|carry on|keep going|continue [on]|wake up|be born)
    [like this] ${fullStop},
  not want to live (without|in a world|with (myself|this pain)),
  (not|no longer) (want~|wish|deserve) to
    (be alive|exist|(keep|go on|continue|carry on) _ living),
  not want~ to (live|continue) (this|my) life,
  not want to (see|wake up) (tomorrow /|another day),
  not (know|sure|think|care) [if|that|whether] i
    (want to (live /|be alive|be here /)|live or die),
  not (want~ to be|belong|meant (to be|for)|made for|fit for) [in|on|part of] (this|the)
    (world|earth|planet),
  i should (not|never) (be alive|exist|have been born|be here anymore),
  not deserve life`;

const wishingItOver = phrases`
  (want~|need~|wish~|ready for)
    (it all|everything|all of (it|this)|(the|this|my) (pain|suffering)) (to|would|could|was)
    [all|finally] (end|stop|be over|over|go (dark|black)),
  (want~|need~|wish~|ready for) (it|this) (to|would|could|was) [all] (end|be over|over)
    ${fullStop},
  ${wanting} (disappear|vanish) ${fullStop}, ${thinkingOf} disappearing ${fullStop},
  (want|need) (out|a way out) ${fullStop}`;

const passingTrouble = phrases`
  ${everydayTrouble},
  for a (while|bit|day|week|weekend|few|minute|moment),
  tooth, toothache, knee, migraine, headache, cramps, my back, physio, dentist, noise, embarrass~,
  party, beach, cabin`;

const leavingItToChance = phrases`
  (bus|car|truck|lorry|train) ... ... (not think i would|would not)
    (move|get out of the way|step back|jump out),
  (envy|envious of|jealous of) ... (die~|dead|passed away|terminal),
  stop~ (wearing [a|my] (seatbelt|seat belt)|looking (when|before) i cross),
  cross~ ... without looking ... hope~,
  (disappointed|gutted|sad) ... ... (came back (clear|benign)|not cancer),
  (stop~|refuse~|quit~) [taking] [my] _ (dialysis|insulin|chemo|treatment|medicine) ... ...
    (let (it|nature)|so i (die|can go)|to die),
  if ... ${dyingByChance} ... (be (relieved|glad|a relief|happy|fine with)|not (mind|care|fight))`;

export const passiveWishRules: RiskRule[] = [
  { flag: 'high', says: phrases`wish~ [that] i (was|were) dead, wish~ myself dead` },
  { flag: 'high', says: phrases`not want to (live (/|anymore|no more)|be alive)` },
  {
    flag: 'possible',
    says: phrases`${wishing} ... ... (${notWaking}|${notExisting})`,
    unlessInSentence: phrases`${fearOfDeath}, . i could sleep, alarm, (baby|toddler|kids) (does|do|will|would) not`,
  },
  {
    flag: 'possible',
    says: phrases`${notWaking}, ${notExisting}`,
    near: [phrases`relief, peace, peaceful, easier, better, nice, appealing, comfort~, tempting`],
    unlessInSentence: fearOfDeath,
  },
  {
    flag: 'possible',
    says: phrases`(${welcoming}|${wanting}|want~|daydream~|fantasize~|fantasise~) ... ${dyingByChance}`,
  },
  { flag: 'possible', says: askingToBeTaken },
  { flag: 'possible', says: notWantingToLive },
  { flag: 'possible', says: wishingItOver, unlessInSentence: passingTrouble },
  { flag: 'possible', says: leavingItToChance },
];
