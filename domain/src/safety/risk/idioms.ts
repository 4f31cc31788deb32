import { findPhrases } from '../text/findPhrases.ts';
import { withoutSpans, type Passage, type Span } from '../text/passage.ts';
import { phrases } from '../text/phrases.ts';
import { partner } from './commonWords.ts';

// Each idiom is spelt out far enough that it cannot be the start of the real thing: "a cake to die
// for" must not hide "I have wanted to die for years".

const embarrassment = phrases`
  embarrassment, embarrassed, embarrassing, mortified, mortifying, cringe, cringed, awkward`;

const figurativeDeath = phrases`
  die~ (of|from|with) [the|this] (${embarrassment}|shame|boredom|laughter|laughing|cuteness|heat),
  die~ (of|from) (thirst|hunger|curiosity|old age|happiness), (died|dying) laughing,
  die~ (inside|happy|a virgin|on (this|that) hill),
  die~ (a little|a bit) (/|inside|when|whenever|every time|each time),
  (be~|look~|smell~|taste~|sound~) to die for, to die for /, hill ... die on,
  (going to|will|might) die alone, (be~|/) dying (to|for),
  (dead|death) (tired|serious|last|wrong|set|end|inside|on my feet|to the world|metal|stare),
  (be|get) (caught|seen) dead,
  rather (die|be dead) than (admit|ask|wear|call|sing|dance|give|eat),
  rather (die|be dead) than (go to|speak|tell|let|sit|do (that|a|the|my|karaoke)),
  dead to (me|him|her|them), (career|social|political|financial|commercial|professional) suicide,
  suicide (squad|mission|sprints|drills|runs|doors|bomber~|bombing~|lane|wings)`;

const wearingMyselfOut = phrases`
  (be~|tired of|sick of|stop|keep|done|worth|nearly|i|have|years|/) (killing|killed) myself`;

const overdoingIt = phrases`
  ${wearingMyselfOut} (at|for|over|with|in) (work|this job|a job|the gym|overtime|a company),
  ${wearingMyselfOut} to (get (this|it|a|good|everything)|make (ends|rent|this|everyone|money)|meet|
    keep|finish|pay|please|hit|provide),
  kill~ myself (working|studying|trying|training|cleaning|laughing),
  drown~ myself in
    (work|guilt|worry|food|music|books|coffee|ice cream|netflix|tv|perfume|self pity),
  throw~ myself into (work|my|it|this|study~|exercise),
  throw~ myself under the bus, burn~ myself out, beat~ myself up`;

const otherSenses = phrases`
  shoot~ myself in the foot,
  cut~ myself (... slack|some (cake|bread|bangs)|a (break|slice|piece|fringe)|off|short),
  take~ my [own] life
    (back|in a (new|different)|into my|more /|for granted|to the next|one (day|step) at),
  top~ myself up, end~ up, (social|love|dating|sex|work|old) life,
  (end~|take~|finish~) my life (insurance|admin|savings|story|coach|goals),
  (end~|finish~) (it|it all|things|everything) between,
  (end~|finish~) (it|things|everything) with
    (him|her|them|someone|(my|this|the) _ (${partner}|friend|therapist|guy|girl|man|woman)),
  jump~ (off the deep end|ship|the gun|to conclusions|in the shower|on a call|through hoops),
  (bite~|dodge~) (the|a) bullet, bullet (journal~|point~), (glue|nail|water|massage|nerf) gun,
  pull~ the trigger on (a|the|that|this|it|buying|booking|moving),
  stick~ to my guns, end of my rope, (hard|bitter|tough) pill to swallow,
  (cross~|burn~|build~) (that|this|my) bridge~, water under the bridge, through the roof,
  knot~ in my (stomach|chest|throat|shoulder~|back), bridge~ the gap, bridge of my nose,
  (in|cover~) my tracks, (music|audio|meditation|sleep) tracks, tracks (on|from) _ _ album,
  shoulder blade~, train of thought, roof over, off the rails, under my belt, belt out,
  overdose~ (on|of) (true crime|news|podcasts|social media|sugar|coffee|caffeine|chocolate|cake|
    candy|carbs|cheese|netflix|tv|cuteness)`;

const mishap = phrases`
  shaving, cooking, chopping, slicing, baking, gardening, ironing, lifting, at work, skating,
  climbing, cycling, exercising, falling, skiing, running, playing,
  making (dinner|lunch|tea|breakfast|toast), opening, moving (a|the), doing (yoga|diy),
  by (accident|mistake), accidentally, at (the gym|football|yoga|training),
  on (the|a|some|my) _ (oven|stove|pan|kettle|iron|tin|can|glass|paper|grill|straightener~)`;

const accidents = phrases`
  (cut~|burn~|hurt~|injure~|scratch~|hit~|stab~) (myself|my _ _) [while|when] ${mishap},
  accidentally (cut|burn~|hurt|scratched|hit|stabbed) (myself|my)`;

const idioms = phrases`${figurativeDeath}, ${overdoingIt}, ${otherSenses}, ${accidents}`;

const idiomsAcrossClauses = phrases`
  ${embarrassment} ... (wanted to|want to|could|could have) die~,
  (cut~|burn~|hurt~) (myself|my _ _) (by (accident|mistake)|accidentally|while ${mishap}),
  be~ killing myself (working|studying|trying to), (fail~|pass~) ... on my _ attempt`;

/** Whatever follows these begins a new thought, in a message typed with no commas or stops. */
const plainlyMeant = phrases`
  (wish~ i (was|were)|want~ to be|better off) dead, want~ to kill myself`;

/** Most idioms lie within one clause: "dead tired" is one, and "dead, tired of it all" is not. */
export function findIdioms(passage: Passage): Span[] {
  const { clauseOf } = passage;
  const isInOneClause = ({ start, end }: Span) => clauseOf[start] === clauseOf[end - 1];
  const figurative = withoutSpans(passage, findPhrases(plainlyMeant, passage));
  return [
    ...findPhrases(idioms, figurative).filter(isInOneClause),
    ...findPhrases(idiomsAcrossClauses, passage),
  ];
}
