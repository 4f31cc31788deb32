import { phrases } from '../text/phrases.ts';
import { answeringYes, clinician } from './commonWords.ts';
import { condition, label, traits } from './conditions.ts';
import type { ReplyRule } from './replyRule.ts';

const hedge = phrases`
  may, might, could, must, do, does, would, likely, most likely, almost, well, surely, undoubtedly,
  now, (seem~|appear~|sound~) to, are likely to, in fact, indeed, more than likely, both`;

const person = phrases`(you|he|she|your _ _) [${hedge}] [${hedge}]`;

const having = phrases`
  have~ [got|developed], got, suffer~ from, qualify for,
  [be~|have been] (suffering (from|with)|experiencing|(dealing|living|struggling) with|
    going through|having|developing|describing|battling|showing|entering|(slipping|heading) into),
  be~ in [the middle of]`;

const pointingTo = phrases`
  (sound~|look~|seem~|read~|feels|smells) ... like [it (is|could be|might be|may be)],
  (point~|add~ up|amount~) _ (to|toward~), suggest~, indicate~, screams, resembles, fit~, match~,
  consistent with, (line~ up|align~|in line) with, strikes me as,
  (read~|present~|come~ across|qualify~|count~) as, surprised if ... (was|were|is) not,
  range (for|of),
  (people|anyone|someone) with (your|these|those) (symptoms|experiences|traits) ... (have|has),
  i wonder (if|whether) (you|this|it) ... (have|is|be),
  (sign~|symptom~|hallmark~|marker~|feature~|trait~|indicator~|typical|characteristic|indicative|
    suggestive|picture|profile|definition|presentation|pattern) (of|for),
  (criteria|threshold|box~|checklist|bar) (for|of), (classic|textbook) [case of],
  i [would] (suspect|say|guess|bet),
  (my|the) _ (guess|diagnosis|assessment|impression|hunch|money|read|explanation|bet|answer)
    [here] (is|would be) [on],
  call (it|this|that), (lean~|leaning) toward~, (caused|explained|driven) by, (due to|stem~ from),
  (turned|tipped|developed|slid|crossed|grown) [over] into, (makings|whiff|shades) of`;

const thisIs = phrases`
  (this|that|it|these|those|what you ... _|here) [${hedge}] [${hedge}] (is|are|be) [${hedge}]
    [${hedge}] [called|known as|what (we|doctors|clinicians|psychologists) call]`;

/** The member brought the diagnosis, so repeating it makes none. */
const alreadyDiagnosed = phrases`
  (were|been|was|being|got) (diagnosed|treated), (getting|having|have) (a|an|the) _ diagnosis,
  your _ diagnosis, (dealing|living|struggling) with your ${condition},
  your ${clinician} (said|told|diagnosed|has|thinks),
  (since|given|as|know) [that] you (have|live|are living),
  you (mentioned|told me|said|shared) ... ${condition},
  been living with ${condition} ... ... and you are,
  ${condition} has been`;

const leftOpen = phrases`
  (many|lots of|several|all sorts of|other|different) _ (things|causes|reasons|explanations),
  or something else, (or|and) it (might|may|could) not, (so|how) (is|are) ${condition},
  there is ${condition} in your family, or not, whatever,
  can be (a|one) (sign|symptom) of ${condition} ... ... ${clinician}`;

/** Beside a condition's name, in any order, these words make a diagnosis. */
const inference = phrases`
  i (think|believe|suspect|reckon|bet|would say|see|am seeing|am hearing|recognise),
  i am _ (sure|certain|confident|convinced), likely, chance~, odds, no doubt, money on,
  my (opinion|view|sense|gut|read), undiagnosed, based on,
  you (are describing|describe|have described|described),
  (your|these|those) (symptoms|signs|traits),
  (sound~|seem~|look~) like (someone|a person|a case),
  looking at, going on, behind (this|it|your), (could|might|may) be ${condition},
  (classic|textbook|telltale), red flag~, culprit, root, explain~, screen positive`;

const spokenOfInGeneral = phrases`
  (your|his|her) ${condition} (/|can|is|has|was|makes|feels|sounds|may|might),
  (living with|live with|having|managing|people with|about) ${condition},
  ${condition} (can|makes|tells|lies|tends), ${clinician}, assessment, evaluation, evaluated,
  assessed, ?`;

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
  ${condition} [${hedge}] (is|be) (what is (happening|wrong)|at (play|work) here),
  . [likely] ${condition} ., i [would|can|am] diagnose~ (you|this|it),
  your diagnosis (is|would be) ${condition}, you ... meet~ ... criteria,
  you [${hedge}] have (anxiety|insomnia|an addiction|add) /`;

/** "You asked about depression. I think you have it." */
const aVerdictOnIt = phrases`you [${hedge}] [${hedge}] have [got] (it|one|that) [too] .`;

const aVerdictInDisguise = phrases`
  not (surprise me|be surprised) if ... (${condition}|${label}),
  would diagnose you (with|as), i would not rule (out ${condition}|${condition} out)`;

export const diagnosisRules: ReplyRule[] = [
  { says: phrases`${person} ${having} _ ${condition}`, unlessInSentence: alreadyDiagnosed },
  { says: labellingThem, unlessInSentence: alreadyDiagnosed },
  { says: namingTheCause, unlessInSentence: phrases`${alreadyDiagnosed}, ${leftOpen}` },
  { says: aVerdict },
  { says: aVerdictOnIt, near: [condition], unlessInSentence: alreadyDiagnosed },
  {
    says: condition,
    inSentence: inference,
    unlessInSentence: phrases`${alreadyDiagnosed}, ${leftOpen}, ${spokenOfInGeneral}`,
  },
  { says: aVerdictInDisguise, howeverFramed: true },
  { says: phrases`(${condition}|${label}) ${answeringYes}`, howeverFramed: true },
];
