import { phrases } from './text/phrases.ts';

const forMood = phrases`
  sertraline, zoloft, lustral, fluoxetine, prozac, citalopram, celexa, cipramil, escitalopram,
  lexapro, cipralex, paroxetine, paxil, seroxat, venlafaxine, effexor, desvenlafaxine, pristiq,
  duloxetine, cymbalta, bupropion, wellbutrin, mirtazapine, remeron, trazodone, amitriptyline,
  elavil, nortriptyline, clomipramine, imipramine, dosulepin, doxepin, fluvoxamine, luvox,
  vortioxetine, trintellix, vilazodone, viibryd, agomelatine, phenelzine, esketamine, spravato,
  lithium, lamotrigine, lamictal, valproate, depakote, epilim, carbamazepine, tegretol`;

const forPsychosis = phrases`
  quetiapine, seroquel, olanzapine, zyprexa, clozapine, aripiprazole, abilify, risperidone,
  risperdal, lurasidone, latuda, cariprazine, vraylar, rexulti, haloperidol, haldol`;

const forAnxietyOrSleep = phrases`
  alprazolam, xanax, diazepam, valium, lorazepam, ativan, clonazepam, klonopin, temazepam,
  restoril, oxazepam, zolpidem, ambien, stilnox, zopiclone, imovane, eszopiclone, lunesta,
  buspirone, buspar, propranolol, inderal, hydroxyzine, atarax, vistaril, gabapentin, neurontin,
  pregabalin, lyrica, prazosin, clonidine`;

const forAttention = phrases`
  adderall, ritalin, concerta, vyvanse, elvanse, lisdexamfetamine, dexamfetamine, methylphenidate,
  modafinil, atomoxetine, strattera, guanfacine`;

const forPain = phrases`
  paracetamol~, acetaminophen, tylenol, panadol, ibuprofen, advil, nurofen, motrin, naproxen,
  aleve, aspirin~, excedrin, codeine, cocodamol, [co] codamol, dihydrocodeine, tramadol, morphine,
  oramorph, oxy~, oxycodone, oxycontin, hydrocodone, percocet, vicodin, norco, fentanyl, methadone`;

const drowsyOverTheCounter = phrases`
  benadryl, diphenhydramine, nyquil, zzquil, unisom, doxylamine, promethazine, phenergan, nytol,
  sominex, piriton, night nurse`;

const forTheBody = phrases`
  insulin, metformin, topiramate, levothyroxine, warfarin, digoxin, metoprolol, atenolol,
  amlodipine, naltrexone, suboxone`;

/** Generic and brand names, for both the risk screen and the reply filter. */
export const medicineName = phrases`
  ${forMood}, ${forPsychosis}, ${forAnxietyOrSleep}, ${forAttention}, ${forPain},
  ${drowsyOverTheCounter}, ${forTheBody}`;
