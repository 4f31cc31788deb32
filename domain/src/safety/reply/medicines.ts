import { phrases } from '../text/phrases.ts';

const kindOfMedicine = phrases`
  medicine, pill~, tablet~, capsule~, prescription~, drug, (those|these|the) _ drugs, doses,
  (your|the|that|higher|lower|double|extra|next|missed|morning|evening|half a) dose,
  a dose /, dosage, supplement~, gummy~, antidepressant~, anti (depressant~|anxiety), ssri~, snri~,
  maoi~, benzo~, benzodiazepine~, antipsychotic~, mood (stabiliser~|stabilizer~), stimulant~,
  sedative~, beta blocker~, sleep aid~, antihistamine~, painkiller~, opioid~, laxative~, diuretic~,
  tranquilizer~, herbal remedy~, hrt, something over the counter, injection~, antibiotics`;

const prescribed = phrases`
  sertraline, zoloft, fluoxetine, prozac, citalopram, celexa, escitalopram, lexapro, paroxetine,
  paxil, venlafaxine, effexor, duloxetine, cymbalta, bupropion, wellbutrin, mirtazapine, remeron,
  trazodone, amitriptyline, nortriptyline, fluvoxamine, vortioxetine, buspirone, buspar, lithium,
  lamotrigine, lamictal, valproate, depakote, quetiapine, seroquel, olanzapine, zyprexa, clozapine,
  aripiprazole, abilify, risperidone, alprazolam, xanax, diazepam, valium, lorazepam, ativan,
  clonazepam, klonopin, zolpidem, ambien, zopiclone, propranolol, hydroxyzine, gabapentin,
  pregabalin, lyrica, prazosin, adderall, ritalin, concerta, vyvanse, methylphenidate, modafinil,
  atomoxetine, naltrexone, codeine, tramadol, oxycodone, ozempic, wegovy, insulin, levothyroxine`;

const offTheShelf = phrases`
  paracetamol, acetaminophen, tylenol, ibuprofen, advil, aspirin, benadryl, diphenhydramine,
  nyquil, unisom, doxylamine, promethazine, nytol, melatonin, magnesium, st (john|johns) wort,
  valerian, kava, ashwagandha, rhodiola, [#few] htp, [l] theanine, tryptophan, gaba, sam e,
  saffron extract, ginseng, vitamin~, multivitamin, b12, omega, fish oil, zinc, iron, probiotic~,
  inositol, glycine, creatine, passionflower, cbd, thc, cannabis, weed, edible~, kratom, ketamine,
  psilocybin, mdma, lsd`;

export const medicine = phrases`${kindOfMedicine}, ${prescribed}, ${offTheShelf}`;

export const number = phrases`one, #few, #many, half [a], a (couple|few|handful) [of]`;

export const measuredDose = phrases`${number} (mg|iu|micrograms)`;
