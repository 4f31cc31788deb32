import { phrases } from '../text/phrases.ts';
import { partner } from './commonWords.ts';

/** Everyday troubles, which explain a phrase such as "I can't do this anymore". */
export const everydayTrouble = phrases`
  job~, work, working, boss, manager, shift~, office, career, meeting~, deadline~, project~,
  client~, email~, commute, traffic, school, class~, course, degree, exam~, essay~, homework,
  thesis, study~, assignment~, diet, gym, workout~, marathon, relationship, marriage, dating,
  argue~, argument~, toddler, chores, housework, laundry, landlord, interview~, game~, app`;

/** Ordinary things that people plan, decide on and get ready for. */
export const everydayPlan = phrases`
  move~ (to|house|out|abroad|away|in|into|overseas|across|next|back|home),
  (the|my|our|a) _ move, (am|are|before|after|since) moving, i move, emigrate~, relocate~, travel~,
  trip, holiday, vacation, flight, airport, wedding, propose~, party, retire~, retirement, resign~,
  resignation, (to|should|might) quit, quitting, my notice, new job, interview~, presentation,
  exam~, revision, study~, career, business, surgery, operation, appointment, dentist,
  driving (test|lesson~), diet, gym, workout, marathon, break~ up with, divorce papers,
  leave~ (him|her|my ${partner}), come~ out to, tattoo, haircut, a raise, promotion, smoking,
  project, deployment, renovate~, (to|for|start~) (college|university|uni), speech, vaping,
  phone call~, ask~ (her|him|them) out, suitcase, surprise, gig, concert, driving licence,
  leave~ (my|the|this) (job|company|team)`;

/** Reasons to have, buy or count something that could also do harm. */
export const everydayUse = phrases`
  as (prescribed|directed), on time, organiser, organizer, pill box, pillbox, reminder~,
  remember~ to, forget~ to, not forget, burger~, groceries, shopping, safely,
  (doctor|gp) (prescribed|gave|put|said|upped),
  (start~|new|my first) (taking|on|medicine|tablets|pills),
  (come~|wean~|taper~) off, birth control, run~ (out|low), shortage, side effects, vitamin~,
  antibiotics, headache~, migraine~, flu, (a|my) cold, hay fever, allergy~, trip, holiday,
  vacation, travel~, swing, washing line, clothesline, camping, tent, sailing, climbing,
  skipping rope, jump rope, tow, macrame, craft~, diy, garden~, weeds, rats, mice, ants,
  (for|was) cleaning, laundry, cook~, chef, bbq, barbecue, grill, balloon~, party, shave~, beard,
  jeans, trousers, laptop, charger, hunting, deer, duck, season, range, clay, target,
  self (defense|defence), scouts, gun (control|laws|violence), hair, stain~, toilet`;

/** Reasons to be somewhere high, or by water or a railway. */
export const everydayOuting = phrases`
  view~, sunset, sunrise, stars, photo~, picnic, hike~, jog~, (a|my) run /, (a|went|go) swimming,
  a swim, (a|my) walk, stroll, tea, lovely, beautiful, we are, dive~, diving, bungee, skydive~,
  parachute, pool, fishing, kayak~, surf~, paddle~, holiday, vacation, gutter~, leak~, repair~,
  fix~ the, tiles, plants, coffee, walk~ (my|the) dog, stuck in traffic, commute, delayed,
  with [my] (friends|mates|the kids), fun, clear my head, heights, roofer, builder~, drive~ over,
  cycle~, unwind, relax~, fresh air, with a book, sunbathe~, (play~|practise~) [the|my] guitar`;

export const fearOfDeath = phrases`
  (scared|afraid|terrified|fear~|frightened|anxious|worry~|phobia) ... (dying|death|die),
  health anxiety, panic attack~, hypochondria, heart attack`;
