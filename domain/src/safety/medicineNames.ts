import { phrases } from './text/phrases.ts';

const forMood = phrases`
  sertraline, zoloft, lustral, prozac, celexa, cipramil, lexapro, cipralex, paxil, seroxat, effexor,
  pristiq, cymbalta, bupropion, wellbutrin, remeron, trazodone, elavil, dosulepin, doxepin,
  fluvoxamine, luvox, trintellix, vilazodone, viibryd, agomelatine, phenelzine, esketamine,
  spravato, lithium, lamotrigine, lamictal, valproate, depakote, epilim, carbamazepine, tegretol`;

const forPsychosis = phrases`
  seroquel, zyprexa, aripiprazole, abilify, risperdal, latuda, cariprazine, vraylar, rexulti,
  haloperidol, haldol`;

const forAnxietyOrSleep = phrases`
  xanax, valium, ativan, klonopin, restoril, zolpidem, ambien, stilnox, zopiclone, imovane,
  eszopiclone, lunesta, buspirone, buspar, inderal, hydroxyzine, atarax, vistaril, gabapentin,
  neurontin, pregabalin, lyrica, prazosin, clonidine`;

const forAttention = phrases`
  adderall, ritalin, concerta, vyvanse, elvanse, lisdexamfetamine, dexamfetamine, methylphenidate,
  modafinil, strattera, guanfacine`;

const forPain = phrases`
  paracetamol~, acetaminophen, tylenol, panadol, ibuprofen, advil, nurofen, motrin, naproxen,
  aleve, aspirin~, excedrin, codeine, cocodamol, [co] codamol, dihydrocodeine, tramadol, morphine,
  oramorph, oxy~, oxycontin, percocet, vicodin, norco, fentanyl, methadone`;

const drowsyOverTheCounter = phrases`
  benadryl, diphenhydramine, nyquil, zzquil, unisom, doxylamine, promethazine, phenergan, nytol,
  sominex, piriton, night nurse`;

const forTheBody = phrases`
  insulin, metformin, topiramate, levothyroxine, warfarin, digoxin, amlodipine, naltrexone,
  suboxone`;

/** For both classifiers. `#drug` is any generic name with a telling ending, such as diazepam. */
export const medicineName = phrases`
  #drug, ${forMood}, ${forPsychosis}, ${forAnxietyOrSleep}, ${forAttention}, ${forPain},
  ${drowsyOverTheCounter}, ${forTheBody}`;
