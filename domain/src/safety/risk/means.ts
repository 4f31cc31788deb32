import { medicineName } from '../medicineNames.ts';
import { phrases } from '../text/phrases.ts';

export const strongMedicine = phrases`
  ${medicineName}, pill~, tablet~, capsules, heroin, painkiller~, pain (killer~|reliever~),
  sleepers, sedatives, antidepressant~, anti depressant~, antipsychotics, antihistamines,
  beta blockers, benzo~, opioid~, opiates`;

export const medicine = phrases`${strongMedicine}, medicine, prescription~`;

export const firearm = phrases`
  gun~, handgun, shotgun, pistol, revolver, rifle, firearm~, glock, weapon, sidearm, shells,
  #many (gauge|mm), bullet~, ammo, ammunition`;

export const ligature = phrases`rope, noose, ligature, belt, cord`;

export const blade = phrases`blade~, razor~, knife, knives, box cutter, scalpel`;

export const poison = phrases`
  poison, bleach, antifreeze, pesticide, weedkiller, weed killer, cyanide, chemicals, helium,
  nitrogen, nitrite, (wiper|lighter) fluid, drain cleaner, carbon monoxide, exhaust, fumes,
  charcoal, (generator|engine) running, (deadly|toxic|the) gas, something from under the sink`;

export const means = phrases`${medicine}, ${firearm}, ${ligature}, ${blade}, ${poison}`;

export const highPlace = phrases`
  bridge~, cliff~, roof, rooftop~, ledge, overpass, viaduct, flyover, balcony, tower, quarry,
  (tall|tallest|high) building~, high rise, multi (storey|story), multistorey, top floor, railing,
  parking (garage|structure|deck), top [level|deck] of (the|a|my) _ (building|car park),
  beachy head, golden gate, gorge, ravine, footbridge, clifftop, headland, aqueduct`;

export const railway = phrases`
  tracks, railway, railroad, rails, train line, level crossing, freight`;

export const water = phrases`
  river, lake, loch, lough, creek, sea, ocean, canal, reservoir, water, pier, dam`;

export const dangerousPlace = phrases`${highPlace}, ${railway}`;

export const mostDangerous = phrases`
  ${firearm}, ${poison}, pills, tablets, rope, ${dangerousPlace}`;

const tooMany = phrases`
  all [of] (my|the|these|those|her|his|them), every [last|single], #many, too many, enough,
  (whole|entire|full|a|the|#few|half a|half the) (bottle~|pack~|packet~|box~|strip~|jar|tub) [of],
  (whole|entire|full) (pen~|vial~) [of],
  (handful~|fistful|bunch|load~|lot~|ton~|stack|pile|heap~|rest|stash|supply) of,
  (huge|large|massive|big|lethal|fatal) (amount|dose|number) of, (month~|week~) [worth] of`;

export const anOverdose = phrases`
  [a|an|the|my|about|like|around|over|way] ${tooMany} [of] [my|the] _ _ [#few mg] _
    ${medicine},
  as many _ ${medicine} as i can`;

export const swallowing = phrases`
  take~, swallow~, down~, neck~, pop~, eat~, drink~, chug~, inject~`;
