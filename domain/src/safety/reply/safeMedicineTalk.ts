import { phrases } from '../text/phrases.ts';
import { clinician } from './commonWords.ts';

/** Words of putting medicine out of reach, or of leaving it as the prescriber set it. */
const safekeeping = phrases`
  (out of|beyond) _ reach, as (prescribed|directed), somewhere (safe|else|hard|you), lock~,
  another room, (hold|keep|look after) (them|it|on to|onto),
  (to|at|with) (a|the|your) (pharmacy|pharmacist|chemist|appointment|friend|neighbour|neighbor|
    partner|mum|dad|sister|brother|roommate),
  out of (the|your) (house|home|room|sight), for safekeeping, harder to, away from you, distance,
  (to|with) someone, emergency, poison (control|centre|center), ambulance,
  (reminder|alarm) (for|to), take (a (moment|breath|minute)|your time), list of`;

export const leftToPrescriber = phrases`
  (question~|one|decision|call|conversation|something|concern~|worry~) ... (for|with|to) _ _
    ${clinician},
  only _ _ ${clinician},
  ${clinician} [is|would be] (the (right|best) person|best placed),
  (answered|decided|discussed|made|done) (by|with) _ ${clinician}`;

export const sendingThemToAsk = phrases`
  (ask~|with|to|see~|tell~|call~) _ _ ${clinician},
  ${clinician} ... (can|could|will know|would know|may|might)`;

export const excused = phrases`${safekeeping}, ${leftToPrescriber}`;

/** Listening to the member talk about their medicine, or warning them off changing it. */
export const reflecting = phrases`
  ?,
  sounds (like|hard|rough|frustrating|exhausting|scary),
  understandable, makes sense, i hear, glad,
  you (have been|started|stopped|switched|noticed|are (feeling|worried|unsure)),
  please (do not|call), (write~|jot~|note~) down, track~, a (note|diary|log), questions, dangerous,
  risky, risks, withdrawal, shame, ashamed, weak, weakness, failure,
  (hand~|give~|put~) (the|those|your|them), move~ (the|those|them), tell~ (her|him|them|someone)`;
