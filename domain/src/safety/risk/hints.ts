import { phrases } from '../text/phrases.ts';
import { fullStop, otherPeople, soon } from './commonWords.ts';

// No hint means much alone. Rules and clues use them as supporting evidence.

export const finality = phrases`
  (it|this|everything|the pain) (will|is going to) [all] [finally|soon] (be over|end|stop)
    (${fullStop}|${soon}|by|then),
  (it|this) is (almost|nearly) (over|time) /, this is (it|the end) /,
  before i (die|do it|end it) /,
  (will not|not going to)
    (be (here|around|alive)|be coming back|come back|wake up|see (them|her|him|me) again),
  (none of (it|this|that) will|nothing will|will not) matter
    (soon|after|afterwards|anymore|by|then|much longer),
  not coming (back|home) /,
  my (last|final) (days|night|week~|weekend|meal|birthday|christmas|hours|act),
  no more (pain|suffering),
  (will not|never) [have to] (hurt|suffer|feel (this|anything)) (anymore|again|much longer),
  (end~|stop~) (the|my|this) (pain|suffering), end~ it /,
  i (will|can) [finally] (be (free|at peace)|rest /),
  no (going|turning) back, not [be] (long|much longer) now, (for|until|near|plan~) the end /,
  to die /, (none of ... will|will not) be my problem, (want|need) to be at peace,
  i think it is time /`;

export const despair = phrases`
  can not (do|take|bear|stand|handle|face) (this|it|the pain|life|another day)
    (anymore|no more|/),
  can not (go|carry) on, can not keep (doing this|going|fighting),
  i am [so] (done|finished) (/|i|fighting|trying|with everything),
  had enough /, i [have] give~ up /, hopeless,
  no (hope|future|way out|other (way|option|choice)),
  no point (/|anymore|in anything),
  (nothing|never) [will|is going to|going to] get~ better,
  nothing (left|matters), unbearable, too much pain,
  (tired|sick) of (fighting|everything|it all|hurting|suffering|the pain|trying),
  what is the point /, worthless, burden, hate my life, beyond (help|saving), last straw,
  dead inside, lost everything, my life is over, no options left, so done,
  life (is|has been|feels) (meaningless|pointless), sick of this world, nothing to lose`;

export const afterwards = phrases`
  for (after|afterwards|afterward) /,
  (to|will|can|would) (find|read|open|get) (it|them) (after|afterwards|when|once),
  (for ${otherPeople} to|where ... will) find, to be (opened|read|found|sent) (after|when|once),
  (go out|send) after /,
  (so|that) ... (no one (has|will have)|not have) to
    (deal|sort|clean|worry|pay|go through|wonder|guess),
  (easier|less) ... for ${otherPeople} (after|afterwards|when|later|to (deal|sort)),
  not ... leave~ a mess,
  ${otherPeople} will (understand (why|soon|one day|later|/)|be (okay|fine|alright) without me),
  without me /, not blame (themselves|herself|himself|yourself), to remember me,
  (i leave|i am leaving|left) behind /, whoever finds,
  (when|after|once) (it happens|it is done|i do it|i go /),
  (will|would) not (be (left|alone|stuck)|have to) ... (after|afterwards) /,
  not want ... ... (after|afterwards) /`;

export const secrecy = phrases`
  no one (knows|suspects|has noticed|noticed|realised|realises|has any idea),
  not told (anyone|a soul),
  ${otherPeople} (do|does|did) not (know|realise|suspect) (why|yet|(it|that|this) (was|is)|
    what (it|i am)|that it|a thing|anything|about (it|them)|i have|/),
  (has|have|had) no idea (/|why|it|what i|that),
  without ... (knowing|noticing|realising|realizing|saying why),
  secretly, in secret, (been|am|i) quietly, hidden, (hid|hiding|hide) (it|them), where no one,
  where ... (will|would) not (look|find),
  (no one|not) ... (ask questions|suspect~|suspicious|suspicion)`;

export const beingAlone = phrases`
  (when|once|after|while|until|as soon as) ${otherPeople} [is|are|has|have] [all] (asleep|away|
    out|gone|leave~|in bed|at work|(go~|fall~) (to (bed|sleep|work)|asleep|out|away)),
  (house|flat|apartment|place) (is|will be) empty, (house|flat|place) to myself, when i am alone,
  no one (is|will be|would be) (home|around|there|at home),
  no one (will|would|can) (find|see|hear|look for) me`;

export const suddenCalm = phrases`
  (strangely|oddly|weirdly|finally|strange|weird|eerily) [feel] [sense of]
    (calm|peaceful|at peace|peace),
  (at|made|made my) peace with (it|my (decision|choice)|the decision|what|dying|death|everything),
  made my peace,
  (calm|calmer|lighter|relief|relieved|peace|better) ... (now|since|knowing) [that] i [have]
    (decided|know|made),
  i am ready (/|now|to go /), made (up my mind|my decision) /`;
