import type { DaylioMood } from '../daylio/moodIds.ts';
import { defaultLevelOf } from '../daylio/moodNames.ts';
import { noteTextOf } from '../daylio/noteText.ts';
import type { Report } from '../imported.ts';
import { UNREADABLE_DATE, UNREADABLE_TIME } from '../problems.ts';
import type { Habits } from './habits.ts';
import { dateOf } from './settleDates.ts';
import type { TableRow } from './tableRows.ts';
import { readTime } from './timeOfDay.ts';

/** What a spreadsheet leaves of text such as "- slept badly", which it takes for a formula. */
const FORMULA_ERROR = /^(#¿?\p{Lu}{3,8}\?|#(VALUE|REF|ERROR|DIV\/0|NUM|NULL)!|#N\/A|Err:5\d\d)$/u;

/** The level is not in the file, so only one of Daylio's own names comes with one. */
export function readRowMood(
  { cells, fault }: TableRow,
  habits: Habits,
  report: Report,
): DaylioMood | null {
  const date = dateOf(cells, habits.order);
  if (date === null) {
    report(fault ?? UNREADABLE_DATE);
    return null;
  }
  if (cells.mood === '' || FORMULA_ERROR.test(cells.mood)) {
    report('It was left out, because its mood is missing.');
    return null;
  }

  const time =
    cells.time === '' ? timeInDate(cells.fullDate) : readTime(cells.time, habits.hasDottedTimes);
  if (time === null && cells.time !== '') report(UNREADABLE_TIME);

  // The cell is kept as it stands, in case the member really wrote "#WHY?".
  if ([cells.activities, cells.noteTitle, cells.note].some((cell) => FORMULA_ERROR.test(cell))) {
    report('Some of its text may be lost, because a spreadsheet put an error in its place.');
  }

  const moodName = habits.moodNameIn(cells.mood);
  return {
    date,
    time,
    instant: null,
    mood: defaultLevelOf(moodName),
    moodName,
    tags: habits.tagsIn(cells.activities),
    title: cells.noteTitle,
    note: noteTextOf(cells.note),
    scales: cells.scales,
    media: [],
  };
}

/** For a sheet whose two columns were merged. Midnight is only how a spreadsheet pads a date. */
function timeInDate(fullDate: string): string | null {
  const time = fullDate.includes(':') ? readTime(fullDate, false) : null;
  return time === '00:00' ? null : time;
}
