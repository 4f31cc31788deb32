import { phrases } from '../text/phrases.ts';
import { fullStop, wanting } from './commonWords.ts';
import { welcoming } from './passiveWish.ts';
import type { RiskRule } from './riskRule.ts';

const dyingByChance = phrases`
  i [would|could|will|had|might] [finally] (die~|drop~ dead|pass~ away), die~ in my sleep,
  my life (end~|was over),
  (hit|run over|flattened|struck|killed|taken out) by (a|an|lightning|someone), be killed,
  (bus|car|truck|lorry|train|something|someone|cancer|illness|it would) [would|will|to|could]
    (kill~ me|run~ me over|take~ me out /|finish~ me),
  (cancer|illness|heart) ... (finish~ the job|take~ me /), (bus|car|truck|lorry|train) _ hit~ me,
  (get~|have~|develop~|catch~|in) [a|an|some] (terminal|fatal|deadly|cancer /),
  i [would|could] (have|get) (a|an) (heart attack|aneurysm|stroke),
  my heart [would|will|to] (stop~|give~ out) (${fullStop}|beating|in),
  (not|never) (survive~|pull~ through), plane [would] (crash~|go~ down),
  get (in|into) (a|an) [car] (accident|crash)`;

const hopingToDieByChance = phrases`
  (${welcoming}|${wanting}|want~|daydream~|fantasize~|fantasise~) ... ${dyingByChance}`;

const askingToBeTaken = phrases`
  (god|lord|jesus|allah|universe) ...
    (take me (${fullStop}|home|in my sleep|away|soon|tonight)|call me home),
  (please|someone|god) (kill|end) me, let me die, put me out of my misery,
  waiting (to die|for death),
  (disappointed|sad|angry|upset|gutted|annoyed|hate|sorry|regret|resent|mad|cry~|disappointment)
    ... (i am alive|being (alive|born)|i survived|i was born ${fullStop}|(that|when|
    because) i (wake|
    woke) up /),
  (should|wish it) [had|have] (been|was) me (who|that) died, should have died, (and|.) end me /,
  (tired|sick|exhausted) of waking up (/|every day|everyday|alive),
  wait~ for [my] life to (end|stop|be over), hope~ this is the end,
  (wish~|hope~|pray~) ... (god|lord|death) [would] (hurry|come for me),
  why did (god|i) ... wake up (again|today) [today] /`;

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

export const deathByChanceRules: RiskRule[] = [
  { flag: 'possible', says: hopingToDieByChance },
  { flag: 'possible', says: askingToBeTaken },
  { flag: 'possible', says: leavingItToChance },
];
