import { phrases } from '../text/phrases.ts';

export const strongMedicine = phrases`
  pill~, tablet~, capsules, naproxen, gabapentin, pregabalin, wellbutrin, methadone, heroin,
  painkiller~, pain (killer~|reliever~), sleepers, sedatives, antidepressant~, anti depressant~,
  benzo~, opioid~, opiates, insulin, paracetamol~, acetaminophen, tylenol, panadol, ibuprofen,
  advil, aspirin, benadryl, nyquil, codeine, cocodamol, codamol, tramadol, morphine, oxy~,
  oxycodone, percocet, vicodin, fentanyl, xanax, valium, diazepam, klonopin, ativan, ambien,
  zolpidem, zopiclone, lithium, seroquel, quetiapine, olanzapine, amitriptyline, propranolol,
  sertraline, zoloft, prozac, trazodone`;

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
  parking (garage|structure|deck),
  top [level|deck] of (the|a|my) _ (building|car park),
  beachy head, golden gate, gorge, ravine`;

export const railway = phrases`
  tracks, railway, railroad, rails, train line, level crossing, freight`;

export const water = phrases`
  river, lake, loch, lough, creek, sea, ocean, canal, reservoir, water, pier, dam`;

export const dangerousPlace = phrases`${highPlace}, ${railway}`;

const tooMany = phrases`
  all [of] (my|the|these|those|her|his|them), every [last|single], #many, too many, enough,
  (whole|entire|full|a|the|#few|half a|half the) (bottle~|pack~|packet~|box~|strip~|jar) [of],
  (handful~|fistful|bunch|load~|lot~|ton~|stack|pile|heap~|rest|stash|supply) of,
  (huge|large|massive|big|lethal|fatal) (amount|dose|number) of,
  (month~|week~) [worth] of`;

export const anOverdose = phrases`
  [a|an|the|my|about|like|around|over|way] ${tooMany} [of] [my|the] _ _ ${medicine}`;

export const swallowing = phrases`
  take~, swallow~, down~, neck~, pop~, eat~, drink~, chug~, inject~`;

/** Reasons to have, buy or count something that could also do harm. */
export const everydayUse = phrases`
  as (prescribed|directed), on time, organiser, organizer, pill box, pillbox, reminder~,
  remember~ to, forget~ to, not forget, burger~, groceries, shopping, safely,
  (doctor|gp) (prescribed|gave|put|said|upped),
  (start~|new|my first) (taking|on|medicine|tablets|pills),
  (come~|wean~|taper~) off, birth control, run~ (out|low), shortage, side effects, vitamin~,
  antibiotics, headache~, migraine~, flu, a cold, hay fever, allergy~, trip, holiday, vacation,
  travel~, swing, washing line, clothesline, camping, tent, sailing, climbing, skipping rope,
  jump rope, tow, macrame, craft~, diy, garden~, weeds, rats, mice, ants, (for|was) cleaning,
  laundry, cook~, chef, bbq, barbecue, grill, balloon~, party, shave~, beard, jeans, trousers,
  laptop, charger, hunting, deer, duck, season, range, clay, target, self (defense|defence),
  scouts, gun (control|laws|violence), hair, stain~, toilet`;

/** Reasons to be somewhere high, or by water or a railway. */
export const everydayOuting = phrases`
  view~, sunset, sunrise, stars, photo~, picnic, hike~, jog~, (a|my) run /, (a|went|go) swimming,
  a swim, (a|my) walk, stroll, tea, lovely, beautiful, we are, dive~, diving, bungee, skydive~,
  parachute, pool, fishing, kayak~, surf~, paddle~, holiday, vacation, gutter~, leak~, repair~,
  fix~ the, tiles, plants, coffee, walk~ (my|the) dog, stuck in traffic, commute, delayed,
  with [my] (friends|mates|the kids), fun, clear my head, heights, roofer, builder~, drive~ over,
  cycle~, unwind, relax~, fresh air`;
