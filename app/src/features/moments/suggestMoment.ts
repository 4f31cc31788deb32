import type { Level, MoodEntry } from '@self-care/domain/records/moodEntry';
import { getDayOfYear } from 'date-fns/getDayOfYear';
import { canPlay, type Moment } from './moment';
import { defusion } from './practices/defusion';
import { grounding } from './practices/grounding';
import { selfCompassion } from './practices/selfCompassion';

/** Long enough for a mood logged in the evening to count at 3 a.m. */
const MOOD_LASTS_MS = 10 * 60 * 60_000;

type PartOfDay = 'night' | 'morning' | 'afternoon' | 'evening';
type Feeling = 'low' | 'middling' | 'good';
type LoggedMood = Pick<MoodEntry, 'mood' | 'loggedAt'>;

/**
 * By day, a low mood gets practices that end in doing something. At night nothing asks for
 * effort. Each list has some grounding, so that there is always a free one.
 */
const FITTING: Record<PartOfDay, Record<Feeling, Moment[]>> = {
  night: {
    low: [selfCompassion.sittingUpWithYou, grounding.theSmallHours],
    middling: [grounding.theSmallHours, defusion.theNightShift],
    good: [grounding.theSmallHours],
  },
  morning: {
    low: [grounding.firstThings, selfCompassion.aSmallerDay, defusion.bringItAlong],
    middling: [grounding.oneOrdinaryThing, defusion.nameTheSource, defusion.threeTrays],
    good: [selfCompassion.letItCount, grounding.withTheRings],
  },
  afternoon: {
    low: [grounding.aSmallDifference, defusion.bringItAlong, selfCompassion.aSmallerDay],
    middling: [grounding.withTheRings, selfCompassion.aGoodHost, defusion.oneOfTheRegulars],
    good: [selfCompassion.letItCount, grounding.withTheRings],
  },
  evening: {
    low: [selfCompassion.whatItTook, selfCompassion.aGoodHost, grounding.aSmallDifference],
    middling: [defusion.theCaption, defusion.threeTrays, grounding.oneOrdinaryThing],
    good: [selfCompassion.letItCount, grounding.withTheRings],
  },
};

function partOfDay(hour: number): PartOfDay {
  if (hour < 5 || hour >= 23) return 'night';
  if (hour < 12) return 'morning';
  return hour < 17 ? 'afternoon' : 'evening';
}

function recentLevel(latest: LoggedMood | null, now: Date): Level | null {
  if (!latest) return null;
  const ageMs = Math.abs(now.getTime() - Date.parse(latest.loggedAt));
  return ageMs <= MOOD_LASTS_MS ? latest.mood : null;
}

function feelingOf(level: Level | null): Feeling {
  if (level === null || level === 3) return 'middling';
  return level < 3 ? 'low' : 'good';
}

function explainChoice(part: PartOfDay, feeling: Feeling): string {
  if (feeling === 'low') return `A Moment for a hard ${part}`;
  return part === 'night' ? 'A Moment for tonight' : `A Moment for this ${part}`;
}

/** The choice holds still while the mood and the part of the day do, and varies from day to day. */
export function suggestMoment(
  latest: LoggedMood | null,
  now: Date,
  hasFullAccess: boolean,
): { moment: Moment; reason: string } {
  const part = partOfDay(now.getHours());
  const feeling = feelingOf(recentLevel(latest, now));
  const playable = FITTING[part][feeling].filter((moment) => canPlay(moment, hasFullAccess));
  const moment = playable[getDayOfYear(now) % playable.length] ?? grounding.hereWhereYouAre;
  return { moment, reason: explainChoice(part, feeling) };
}
