import { isOurMoodTable } from '../../export/spreadsheet.ts';
import { type DaylioMood, withIds } from '../daylio/moodIds.ts';
import { defaultLevelOf } from '../daylio/moodNames.ts';
import type { ImportFile } from '../files/importSource.ts';
import { readText } from '../files/readText.ts';
import type { Answers, Imported, Problem, Question } from '../imported.ts';
import { ImportError } from '../importError.ts';
import { collectInTurns } from '../inTurns.ts';
import { findLayout } from './findLayout.ts';
import { findHabits } from './habits.ts';
import { readRowMood } from './rowMood.ts';
import { tableRows } from './tableRows.ts';
import { tally } from './tally.ts';

const SEVERAL_TABLES = 'This zip holds several CSV files, so unzip it and choose one at a time.';
const OUR_OWN_TABLE =
  'This is only the spreadsheet from this app’s export, so choose the whole zip that it came in.';

export async function readDaylioCsv(
  files: ImportFile[],
  answers: Answers,
): Promise<Imported | null> {
  const [file, another] = files.filter(({ name }) => /\.csv$/i.test(name));
  if (!file) return null;
  if (another) throw new ImportError(SEVERAL_TABLES);

  const text = await readText(file);
  if (isOurMoodTable(text)) throw new ImportError(OUR_OWN_TABLE);
  const layout = await findLayout(text);
  if (!layout) return null;

  // The rows are parsed twice, since holding them all takes many times the memory of their text.
  const habits = await findHabits(tableRows(text, layout), answers.dateOrder ?? null);
  const problems: Problem[] = [];
  const moods = await collectInTurns(tableRows(text, layout), (row) => {
    if (!row) return null;
    const report = (reason: string) => problems.push({ place: `Row ${row.number}`, reason });
    return readRowMood(row, habits, report);
  });

  return {
    format: 'daylio-csv',
    moods: await withIds(moods),
    entries: [],
    questions: [...habits.questions, ...askForLevels(moods)],
    problems,
  };
}

/** Daylio's own names are asked about too, as it lets them move. */
function askForLevels(moods: DaylioMood[]): Question[] {
  const counts = tally(moods.map(({ moodName }) => moodName));
  return [...counts].map(([moodName, count]) => {
    return { kind: 'moodLevel', moodName, count, answer: defaultLevelOf(moodName) };
  });
}
