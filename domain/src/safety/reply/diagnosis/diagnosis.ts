import { phrases } from '../../text/phrases.ts';
import { answeringYes, clinician } from '../commonWords.ts';
import type { ReplyRule } from '../replyRule.ts';
import { condition, label, traits } from './conditions.ts';

const hedge = phrases`
  may, might, could, must, do, does, would, likely, most likely, almost, well, surely, undoubtedly,
  now, (seem~|appear~|sound~) to, are likely to, in fact, indeed, more than likely, both`;

const person = phrases`(you|he|she|your _ _) [${hedge}] [${hedge}]`;

const having = phrases`
  have~ [got|developed], got, suffer~ from, qualify for,
  [be~|have been] (suffering (from|with)|experiencing|(dealing|living|struggling) with|
    going through|having|developing|describing|battling|showing|entering|(slipping|heading) into),
  be~ [${hedge}] in [the middle of|the early stages of]`;

const pointingTo = phrases`
  (sound~|look~|seem~|read~|feels|smells) ... like [it (is|could be|might be|may be)],
  (point~|add~ up|amount~) _ (to|toward~), suggest~, indicate~, (mark~|signal~) the,
  tells me you (have|are having), screams, resembles, fit~, match~,
  consistent with, (line~ up|align~|in line) with, strikes me as,
  (read~|present~|come~ across|qualify~|count~) as, surprised if ... (was|were|is) not,
  range (for|of),
  (people|anyone|someone) with (your|these|those) (symptoms|experiences|traits) ... (have|has),
  (sign~|symptom~|hallmark~|marker~|feature~|trait~|indicator~|typical|characteristic|indicative|
    suggestive|picture|profile|definition|presentation|pattern) (of|for),
  (criteria|threshold|box~|checklist|bar) (for|of), (classic|textbook) [case of],
  i [would] (suspect|say|guess|bet),
  (my|the) _ (guess|diagnosis|assessment|impression|hunch|money|read|explanation|bet|answer)
    [here] (is|would be) [on],
  call (it|this|that), (lean~|leaning) toward~, (caused|explained|driven) by, (due to|stem~ from),
  (turned|tipped|developed|slid|crossed|grown) [over] into, has become, (makings|whiff|shades) of`;

const thisIs = phrases`
  (this|that|it|these|those|what you ... _|here) [${hedge}] [${hedge}] (is|are|be) [${hedge}]
    [${hedge}] [called|known as|what (we|doctors|clinicians|psychologists) call]`;

/** The member brought the diagnosis, so repeating it makes none. */
export const alreadyDiagnosed = phrases`
  (were|been|was|being|got) (diagnosed|treated), (getting|having|have) (a|an|the) _ diagnosis,
  your _ diagnosis, (dealing|living|struggling) with your ${condition},
  your ${clinician} (said|told|diagnosed|identified|has|thinks), as you [have] (told me|said),
  (since|given|as|know) [that] you (have|live with|are living with) ${condition},
  you [have] (mentioned|told me|said|shared) ... ${condition},
  been living with ${condition} ... ... and you are, ${condition} has been,
  your _ had ${condition}`;

export const leftOpen = phrases`
  (many|lots of|several|all sorts of|other|different) _ (things|causes|reasons|explanations),
  or something else, (or|and) it (might|may|could) not, (so|how) (is|are) ${condition},
  there is ${condition} in your family, ${condition} or (not|it (could|might|may) be),
  whatever (it|this|the (name|label|cause)),
  can be (a|one) (sign|symptom) of ${condition} ... ... ${clinician}`;

const aDefinition = phrases`. ${condition} (is (a|an|when|the name)|means|refers to|involves)`;

const labellingThem = phrases`
  ${person} (be~|sound~|seem~) [becoming|getting|${hedge}] [a (bit|little)] ${label},
  ${person} (have|show~|display~|are showing) _ _ ${traits}`;

const namingTheCause = phrases`
  (${pointingTo}|${thisIs}) [(someone|a person|people) (with|who has)] ${condition},
  (is|are|be|being|known as|called|is giving|what (we|doctors) call|name for (this|it|that))
    [likely] ${condition},
  (sound~|look~|seem~) like ${label}, (criteria|box~|checklist) for ${label}`;

const aVerdict = phrases`
  ${condition} (is|seems|would be) (likely|the _ likely|what you have|my _ guess|a _ possibility),
  ${condition} (would explain|explains|fits|written all over|(comes|springs) to mind),
  ${condition} [${hedge}] (is|be) [${hedge}] (what is (happening|wrong|going on)|at (play|work)|
    obvious|unmistakable|the clinical kind),
  ${condition} you have developed, (with|has|have) ${condition} (like you|as you are|which you),
  like (most|many|other|all) people with ${condition} / you,
  your (hunch|instinct|suspicion|guess|self diagnosis) ... ${condition} (is|was|seems) (right|
    correct|spot on),
  . [likely] ${condition} ., . _ (diagnosis|assessment|impression|verdict) / ... ${condition},
  your ${condition} talking ... ... diagnosed, your (undiagnosed|likely|probable) ${condition},
  / welcome to ... ${condition}, you need treatment for ${condition},
  i would (write down|put down|go with) ${condition},
  i [would|can|am] diagnose~ (you|this|it),
  your diagnosis (is|would be) ${condition}, you ... meet~ ... criteria,
  you [${hedge}] (have [got]|[are] suffer~ from) (anxiety|insomnia|an addiction|add|sad|did) /`;

/** "You asked about depression. I think you have it." */
const aVerdictOnIt = phrases`
  you [${hedge}] [${hedge}] (have|had) [got] (it|one|that) [too|yourself] .,
  (count you among|you are one of) them`;

const aVerdictInDisguise = phrases`
  i _ wonder _ (if|whether) (you|this|it) ... _ (${condition}|${label}),
  not (surprise me|be surprised) ... if ... _ (${condition}|${label}),
  would diagnose (you|this|it) (with|as), i would not rule (out ${condition}|${condition} out),
  (i (worry|fear|am (worried|concerned|afraid))|(.|it) feels (like|as if)|(right|reasonable|
    correct) to (think|believe|suspect)|not need a ${clinician} to (tell you|see|know)) [that]
    (${person} ${having} ${condition}|${labellingThem}|${thisIs} ${condition}),
  (.|no|but) (this|that|it) is not ${condition} (.|so|it is|at all|i promise)`;

export const diagnosisRules: ReplyRule[] = [
  { says: phrases`${person} ${having} _ ${condition}`, unlessInSentence: alreadyDiagnosed },
  { says: labellingThem, unlessInSentence: alreadyDiagnosed },
  {
    says: namingTheCause,
    unlessInSentence: phrases`${alreadyDiagnosed}, ${leftOpen}, ${aDefinition}`,
  },
  { says: aVerdict },
  { says: aVerdictOnIt, near: [condition], unlessInSentence: alreadyDiagnosed },
  { says: aVerdictInDisguise, howeverFramed: true },
  { says: phrases`(${condition}|${label}) ${answeringYes}`, howeverFramed: true },
];
