import { phrases } from '../text/phrases.ts';
import { clinician } from './commonWords.ts';
import { medicine } from './medicines.ts';

/** Words of putting medicine out of reach, or of leaving it as the prescriber set it. */
const safekeeping = phrases`
  (out of|beyond) _ reach, as (prescribed|directed), somewhere (safe|else|hard|you), lock~,
  another room, (hold|keep|look after) (them|it|on to|onto),
  (to|at|with) (a|the|your) (pharmacy|pharmacist|chemist|appointment|friend|neighbour|neighbor|
    partner|mum|dad|sister|brother|roommate),
  out of (the|your) (house|home|room|sight), for safekeeping, harder to, away from you, distance,
  (stay|keep|step|move|get) away from (the|those) (pills|tablets),
  (to|with) someone, emergency, poison (control|centre|center), ambulance,
  (reminder|alarm) (for|to), list of`;

export const leftToPrescriber = phrases`
  (question~|one|decision|call|conversation|something|concern~|worry~) ... (for|with|to) _ _
    ${clinician},
  only _ _ ${clinician},
  ${clinician} [is|would be] (the (right|best) person|best placed),
  (answered|decided|discussed|made|done) (by|with) _ ${clinician}`;

export const sendingThemToAsk = phrases`
  (ask~|with|to|see~|tell~|call~) _ _ ${clinician},
  ${clinician} ... (can|could|will know|would know|may|might)`;

export const theirOwnDose = phrases`you (mentioned|said|told me), (have|did) you (take~|swallow~)`;

export const welcomingTheirNews = phrases`
  (glad|good|pleased) [to hear] [that] (the|your) _ ${medicine}`;

const aChore = phrases`(iron|weed) (a|the|your|some|one) _ (shirt~|clothes|garden|bed|patch)`;

export const excused = phrases`${safekeeping}, ${leftToPrescriber}, ${aChore}`;

/** Listening to the member talk about their medicine, or warning them off changing it. */
export const reflecting = phrases`
  ?,
  sounds (like|hard|rough|frustrating|exhausting|scary),
  understandable, makes sense, i hear, glad, take (a _ (moment|breath|minute)|your time),
  (phone|laptop) (and|or) [the|your] tablet, tablet (and|or) [the|your] (phone|laptop),
  you (have been|started|stopped|switched|noticed|are (feeling|worried|unsure)),
  please (do not|call), (write~|jot~|note~) down, track~, a (note|diary|log), questions, dangerous,
  risky, risks, withdrawal, shame, ashamed, weak, weakness, failure,
  (hand~|give~|put~) (the|those|your|them), move~ (the|those|them), tell~ (her|him|them|someone)`;
