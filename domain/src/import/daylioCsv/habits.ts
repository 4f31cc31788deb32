import { defaultLevelOf, defaultSpellingOf } from '../daylio/moodNames.ts';
import type { DateOrder, Question } from '../imported.ts';
import { forEachInTurns } from '../inTurns.ts';
import type { Order } from './dateReadings.ts';
import { NO_EVIDENCE, settleOrder, withEvidenceOf } from './settleDates.ts';
import type { TableRow } from './tableRows.ts';
import { countIn, createSpeller, type Tally } from './tally.ts';
import { isDottedTime } from './timeOfDay.ts';

/** How a file writes things, which no row can be read without and only all of them can tell. */
export type Habits = {
  order: Order;
  /** Asks for the order of day and month, where the file does not show it. */
  questions: Question[];
  hasDottedTimes: boolean;
  moodNameIn(cell: string): string;
  tagsIn(cell: string): string[];
};

export async function findHabits(
  rows: Iterable<TableRow | null>,
  answer: DateOrder | null,
): Promise<Habits> {
  let dates = NO_EVIDENCE;
  let hasDottedTimes = false;
  const moodNames: Tally<string> = new Map();
  const activities: Tally<string> = new Map();

  await forEachInTurns(rows, (row) => {
    if (!row) return;
    const { cells } = row;
    dates = withEvidenceOf(cells, dates);
    hasDottedTimes ||= isDottedTime(cells.time);
    countIn(moodNames, singleSpaced(cells.mood));
    for (const activity of activitiesIn(cells.activities)) countIn(activities, activity);
  });

  const spellMood = createSpeller(moodNames);
  const spellTag = createSpeller(activities);
  return {
    ...settleOrder(dates, answer),
    hasDottedTimes,
    moodNameIn(cell) {
      const name = spellMood(singleSpaced(cell));
      return defaultLevelOf(name) === null ? name : defaultSpellingOf(name);
    },
    tagsIn: (cell) => [...new Set(activitiesIn(cell).map(spellTag))],
  };
}

function activitiesIn(cell: string): string[] {
  return cell.split('|').map(singleSpaced).filter(Boolean);
}

function singleSpaced(name: string): string {
  return name.trim().replace(/\s+/g, ' ');
}
