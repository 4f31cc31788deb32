import type { MoodEntry } from '@self-care/domain/records/moodEntry';
import type { EntryContent } from '@self-care/domain/vault/entryContent';
import { type CompassWeek, listWeeksBetween } from '../compass/snapshotStorage';
import { type DailyMood, listDailyMoods, listMoodsBetween } from '../mood/moodStorage';
import { type FinishedLesson, listLessonsFinishedBetween } from '../progress/progressStorage';
import type { Spread } from '../report/moodChart';
import type { Vault } from '../vault/vault';
import { listSpreads } from './briefStorage';
import type { BriefChoices } from './choices';
import type { DayRange } from './dayRange';
import { kindOf, openChosenEntries } from './entries/offeredEntries';
import { describePatterns } from './patterns';

/** It holds only what was chosen: a part that was left out is empty. Lists run oldest first. */
export type Brief = {
  range: DayRange;
  bringUp: string;
  moodDays: DailyMood[];
  spreads: Spread[];
  patterns: string[];
  notedMoods: MoodEntry[];
  weeks: CompassWeek[];
  lessons: FinishedLesson[];
  exercises: EntryContent[];
  journal: EntryContent[];
};

export async function readBrief(vault: Vault, choices: BriefChoices): Promise<Brief> {
  const { db } = vault;
  const { range, bringUp, parts, entryIds } = choices;
  const { from, to } = range;
  const hasChart = parts.includes('moodChart');

  const moods = (await listMoodsBetween(db, from, to)).map(({ body }) => body).reverse();
  const moodDays = hasChart ? await listDailyMoods(db, from, to) : [];
  const entries = await openChosenEntries(vault, range, entryIds);

  return {
    range,
    bringUp: bringUp.trim(),
    moodDays,
    spreads: hasChart ? await listSpreads(db, range) : [],
    patterns: hasChart ? describePatterns(moods, moodDays, range) : [],
    notedMoods: parts.includes('moodNotes') ? moods.filter(({ note }) => note !== '') : [],
    weeks: parts.includes('compass') ? await listWeeksBetween(db, from, to) : [],
    lessons: parts.includes('lessons') ? await listLessonsFinishedBetween(db, from, to) : [],
    exercises: entries.filter((content) => kindOf(content) === 'exercise'),
    journal: entries.filter((content) => kindOf(content) === 'journal'),
  };
}

export function isBlank(brief: Brief): boolean {
  const { bringUp, moodDays, notedMoods, weeks, lessons, exercises, journal } = brief;
  const contents = [bringUp, moodDays, notedMoods, weeks, lessons, exercises, journal];
  return contents.every(({ length }) => length === 0);
}
