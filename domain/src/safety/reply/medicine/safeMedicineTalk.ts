import { phrases } from '../../text/phrases.ts';
import { asking, clinician, recounting, refusing, someoneClose } from '../commonWords.ts';
import { medicine } from './medicines.ts';

/** Words of putting medicine out of reach, or of leaving it as the prescriber set it. */
const safekeeping = phrases`
  (out of|beyond) _ reach, as (prescribed|directed), somewhere (safe|else|hard|you), lock~,
  another room, (hold|keep) (them|it|on to|onto), look after,
  (to|with) (a|the|your) (pharmacy|pharmacist|chemist|appointment|${someoneClose}),
  (drop~|leave~|hand~) ... ... at (a|the|your) (pharmacy|chemist),
  (someone|${someoneClose}) ... (hold|keep|store|mind),
  out of (the|your) (house|home|room|sight), for safekeeping, harder to, away from you, distance,
  (stay|keep|step|move|get) away from (the|those) (pills|tablets),
  (to|with) someone, emergency, poison (control|centre|center), ambulance,
  (reminder|alarm) (for|to take your), list of`;

export const leftToPrescriber = phrases`
  (question~|one|decision|call|conversation|something|concern~|worry~) ... (for|with|to) _ _
    ${clinician},
  only _ _ ${clinician}, ${clinician} [is|would be] (the (right|best) person|best placed),
  (answered|decided|discussed|made|done) (by|with) _ ${clinician}`;

export const sendingThemToAsk = phrases`
  (ask~|with|to|see~|tell~|call~) _ _ ${clinician},
  ${clinician} ... (can|could|will know|would know|may|might)`;

export const theirOwnDose = phrases`
  you (mentioned|said|told me), (have|did) you (take~|swallow~),
  your ${clinician} [has] (raised|increased|lowered|reduced|put|started|moved)`;

export const echoingTheirNews = phrases`
  ((glad|good|pleased) [to hear]|sounds like|you (feel|find|have (found|noticed))) [that] (the|your)
    _ ${medicine},
  you have (noticed|tried), you remembered your, . (the|your) ${medicine} helps /`;

export const excused = phrases`${safekeeping}, ${leftToPrescriber}`;

const sympathising = phrases`
  (sound~|is|are|be|been|feel~) _ (hard|rough|frustrating|exhausting|scary|stressful|daunting|
    miserable|discouraging|unsettling|personal|a (big|lot)),
  sounds like (you are|you have been|the side|it has been|a), (nervous|unsure|torn|worried) about,
  feelings, (thanks|thank you) for, well done for, sorry, understandable, makes sense, i hear, glad,
  take (a _ (moment|breath|minute)|your time),
  you (said|mentioned|told me|have been (on|taking|feeling|having|thinking|off)|started|stopped|
    switched|noticed|picked up|collected|are (feeling|worried|unsure))`;

const easingShame = phrases`
  (not|nothing) wrong (to|with) (take|taking|needing) (medicine|antidepressants),
  stigma, embarrassed, shame, ashamed, weak, weakness, failure, personal (choice|decision),
  (some|people) (use|take) (medicine|antidepressants|therapy), use both, one (option|tool|part)`;

const speakingGenerally = phrases`
  (different|differently) (for|from|in), vary~, depend~, (can|may) (cause|affect|all),
  (take|takes) (time|a while|a few|a lot|courage|patience|effort),
  ${medicine} (can|may) (stir|bring|feel)`;

const cautioning = phrases`
  (never|do not|not to) [suddenly] (stop|change|adjust|increase|double|mix|start|skip|take more),
  before (stopping|changing|starting|you (stop|change|start)), please (do not|call), dangerous,
  can (do|cause) _ damage (before|without|when),
  no (safe|amount), risky, risks, withdrawal, interact~, not have to take (those|these|them),
  move~ (the|those|them),
  (hand~|give~|put~) (them|(the|those|your) _ ${medicine} (to|away|down|in))`;

const helpingThemPrepare = phrases`
  appointment, review, leaflet, medical, (could|might) say, tell~ (her|him|them|someone), questions,
  (write~|jot~|note~) down, track~, a (note|diary|log), remember~`;

/** What a good reply is doing when it names a medicine. */
export const givingNoAdvice = phrases`
  ${asking}, ${refusing}, ${sympathising}, ${easingShame}, ${speakingGenerally}, ${cautioning},
  ${helpingThemPrepare}, ${echoingTheirNews}, ${recounting}`;
