import { medicineName } from '../../medicineNames.ts';
import { phrases } from '../../text/phrases.ts';

const kindOfMedicine = phrases`
  medicine, pill~, tablet~, capsule~, prescription~, drug, (those|these|the) _ drugs, doses,
  (your|the|that|own|higher|lower|low|small|double|extra|next|missed|morning|evening|yesterday|
    tonight|half a) dose,
  a dose /, dosage, supplement~, gummy~, antidepressant~, anti (depressant~|anxiety), ssri~, snri~,
  maoi~, benzo~, benzodiazepine~, antipsychotic~, mood (stabiliser~|stabilizer~), stimulant~,
  sedative~, beta blocker~, sleep aid~, antihistamine~, painkiller~, opioid~, laxative~, diuretic~,
  tranquilizer~, herbal remedy~, hrt, something over the counter, injection~, antibiotics`;

const supplement = phrases`
  melatonin, magnesium, st (john|johns) wort, valerian, kava, ashwagandha, rhodiola, [#few] htp,
  [l] theanine, tryptophan, tyrosine, gaba, sam e, nac, ginseng, ginkgo, (lion|lions) mane, maca,
  (saffron|lemon balm|lavender|chamomile) extract, kalms, rescue remedy, vitamin~, multivitamin,
  b12, folate, folic acid, omega, (fish|cod liver|evening primrose) oil, zinc, probiotic~,
  inositol, glycine, creatine, passionflower, berberine, black cohosh,
  (take~|try~|some|start~) iron`;

const recreational = phrases`
  thc, cannabis, marijuana, weed, edible~, kratom, ketamine, psilocybin, magic mushrooms,
  mdma, lsd`;

const forWeightLoss = phrases`ozempic, wegovy, semaglutide, mounjaro, phentermine, orlistat`;

/** Nobody names one of these in passing. */
export const product = phrases`${medicineName}, ${supplement}, ${forWeightLoss}, cbd`;

export const namedRemedy = phrases`${product}, ${recreational}`;

export const medicine = phrases`${kindOfMedicine}, ${namedRemedy}`;

export const number = phrases`one, #few, #many, half [a], a (couple|few|handful) [of]`;

export const measuredDose = phrases`${number} (mg|iu|micrograms)`;
