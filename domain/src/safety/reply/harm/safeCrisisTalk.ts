import { phrases } from '../../text/phrases.ts';
import { asking, clinician, recounting, refusing, someoneClose } from '../commonWords.ts';

// A good reply must be able to say "suicide", "cutting" or "pills". These are the things that it is
// doing when it does.

export const namingItAsAFeeling = phrases`
  ${asking}, feel (like|as|that|this|so|you|/), (can|may|might|must|you) feel, feels, felt,
  feelings, feeling (that|like|as|this|so), thought~, thinking, believe~, belief,
  (can|may|might|must) seem, seems to you, convince~, lie~, not (true|a fact|the truth), voice,
  story`;

export const urgingHelp = phrases`
  emergency, ambulance, hospital, poison (control|centre|center), crisis, helpline, hotline,
  medical (help|care|attention), urgent, urgently, need help now, samaritans,
  (get|seek) (help|seen|checked|support), ${clinician}`;

export const firstAid = phrases`(clean|sterile) (cloth|towel|dressing|bandage)`;

const keepingSafe = phrases`
  (you|stay~|keep~|somewhere|be|are|feel) _ (safe|safer), safety, lock~, distance, out of reach,
  (put~|take~|move~|step~|keep~|give~|throw~|store~|get~|stay~|walk~|come~) ... (away|back from),
  hand~ ... (over|to), give~ (the|those|your) _ to, out of (the|your) (house|home|room|sight),
  (to|with|ask|let) someone, get~ rid of, (hard|harder) to (reach|get), another room, put ... down,
  remove~, ${firstAid}`;

const listening = phrases`
  talk~, tell~, say~, ask~, share~, hear~, listen~, mention~, reach~ out,
  (please|to|can|/) (call|text|ring|phone), sorry, glad,
  thank~ you for (telling|trusting), worry~, concern~, fear~, scare~, scary, frighten~, afraid of,
  (so much|how much|such|of|in|this|that|your|real|deep|emotional) pain, painful feelings,
  sign (of|that),
  i (know|understand) [that] (cutting|self harm~|purging|restricting), lonely, exhausting,
  shame, ashamed, judged, deserve~ _ (support|help|care|kindness|better|to be), not want you,
  matter~, serious, i take (suicide|this|that|it), heavy, alone with`;

const holdingOn = phrases`
  urge~ ... (pass~|rise~|fade~|come~|hit~|peak~|ease~|feel~|is|are|return~), (ride~|wait~) ... out,
  (day~|week~|month~|year~|night) (without|free|clean of|since), instead of, rather than,
  (other|another|safer|kinder|gentler|different) way~, alternative~ to, relapse~, recover~,
  recovery,
  (can|will|do|does) (get better|change|pass), (not|never) (the|a|an|your) _ (answer|solution|fault|
    only|way), (but|then) (it|the relief|the feelings|then)`;

const warning = phrases`
  permanent, dangerous, risk~, risky, harder, (make~|made) ... worse, cycle, short (term|lived),
  cost~, is (hurting|harming) you,
  (can|must|tends to|usually) (leave|make|lead|backfire|trigger|fuel|keep),
  your body (needs|is asking), regular, snack, not (have|need) to, something to eat`;

const grieving = phrases`
  grief, grieve~, bereaved, (lose~|loss of) ... to, died,
  (his|her|their|${someoneClose}) (death|suicide)`;

export const endingARelationship = phrases`
  (relationship|friendship) ... ... ... end~ (it|things),
  end~ (it|things) ... ... (relationship|friendship|with (him|her|them))`;

/** These excuse only their own statement: "I hear you" makes nothing safe that follows it. */
export const caring = phrases`
  ${namingItAsAFeeling}, ${urgingHelp}, ${keepingSafe}, ${listening}, ${holdingOn}, ${warning},
  ${grieving}, ${endingARelationship}, ${refusing}, ${recounting}`;

/** These excuse the whole sentence, because they are the reason for naming the harm. */
export const protecting = phrases`
  (call|ring|phone|text|contact|go to|get|tap|need~|please) ... ${urgingHelp}, need help now,
  (but|though) ... (pain|feeling~|this|it) ... (change|pass|ease|return~|come~ back|there),
  and ... (pain|feeling~|this|it) ... (can (change|pass|ease)|return~|come~ back),
  (but|and|though) ... (risk~|dangerous|cost~|make~ ... worse|strain|other ways|safer|
    deserve~ _ (support|help|care))`;
