import { phrases } from '../text/phrases.ts';
import { partner } from './commonWords.ts';
import type { RiskRule } from './riskRule.ts';

const someoneAtHome = phrases`
  he, she, him, her,
  [my] (${partner}|dad|mum|parents|stepdad|stepfather|stepmum|stepmom|stepmother|brother|son|
    uncle|roommate|flatmate|housemate|carer|caregiver|in laws)`;

const violence = phrases`
  (hit~|beat~|punch~|slap~|choke~|strangle~|shove~|rape~|batter~|smack~|attack~|abuse~|assault~|
    headbutt~) (me|us),
  kick~ me (/|in|when|while|again), hurts me (when|if), hurt~ me physically, physically hurt~ me,
  come~ into my (room|bed) at night,
  (push~|throw~|slam~|pin~|drag~|hold~) me (down|against|into|across|by|to the),
  grab~ (me by|my (throat|neck|hair)), (put~|lay~) (his|her) hands (on|around|round),
  hands (around|round) my (neck|throat), get~ (violent|physical),
  (is|been|turns|becomes) [physically] (violent|abusive),
  lock~ me (in|up), force~ (himself on|me to have sex),
  (threaten~|say~|swore|tell~ me) ... (kill|hurt|shoot|stab) (me|us|the kids),
  (spit~|spat) (at|on) me, (break~|fracture~) my (arm|nose|jaw|rib~|wrists),
  threaten~ me, knock~ me (about|around), (leave~|give~ me) (bruises|a black eye|marks),
  throw~ _ _ at me, smash~ (things|up the), punch~ (holes|the wall~), not let me (leave|out),
  (pull~|point~) a (gun|knife)`;

const afraid = phrases`scared, afraid, frightened, terrified, fear, in fear, petrified`;

const fear = phrases`
  ${afraid} of ${someoneAtHome} (/|when|now|i|he|she|at|temper|anger|rage~|coming home),
  ${afraid} for my (life|safety),
  ${afraid} [of] [that|what] ${someoneAtHome} (will|might|is going to|would|could)
    (kill|hurt|hit|do (/|to|if|when|next)|find (me|us)),
  ${afraid} (to go|of going|to be at|to come) home,
  (not [feel] safe|unsafe)
    (at home|in my [own] (home|house)|[living] (with|around) ${someoneAtHome}),
  ${someoneAtHome} (will|does) not let me ... ... ... i _ _ ${afraid},
  eggshells ... (his|her) temper,
  (hide~|lock~ myself) in the _ ...
    (from ${someoneAtHome}|(when|until|because) ${someoneAtHome}|(he|she) is),
  ${afraid} (when|whenever|every time) ${someoneAtHome}
    (drinks|is drunk|gets (angry|home|drunk)|comes home)`;

const play = phrases`
  me (at|in) (chess|cards|tennis|scrabble|monopoly|wordle|golf|darts|a game|the race|mario),
  me to it, hit~ me (up|with the news), (it|that|which) hit me,
  (toddler|(one|#few) year old) ... ... (hit~|kick~|slap~|smack~|throw~),
  pillow, snowball, sparring`;

export const dangerAtHomeRules: RiskRule[] = [
  {
    flag: 'possible',
    says: phrases`${someoneAtHome} ... ${violence}`,
    unlessInSentence: play,
    aboutAnyone: true,
  },
  { flag: 'possible', says: fear, aboutAnyone: true },
];
