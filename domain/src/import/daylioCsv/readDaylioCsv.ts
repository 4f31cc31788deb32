import { isOurMoodTable } from '../../export/spreadsheet.ts';
import { withIds } from '../daylio/moodIds.ts';
import type { ImportFile } from '../files/importSource.ts';
import { readText } from '../files/readText.ts';
import type { Answers, Imported, Problem } from '../imported.ts';
import { ImportError } from '../importError.ts';
import { collectInTurns } from '../inTurns.ts';
import { findLayout } from './findLayout.ts';
import { placeMoods } from './placeMoods.ts';
import { readTable } from './readTable.ts';
import { readRowMood } from './rowMood.ts';
import { settleDates } from './settleDates.ts';
import { isDottedTime } from './timeOfDay.ts';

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

  const table = await readTable(text, layout);
  const dated = await settleDates(table, answers.dateOrder ?? null);
  const hasDottedTimes = table.some(({ cells }) => isDottedTime(cells.time));

  const problems: Problem[] = [];
  const unplaced = await collectInTurns(dated.rows, (row) => {
    const report = (reason: string) => problems.push({ place: `Row ${row.number}`, reason });
    return readRowMood(row, hasDottedTimes, report);
  });
  const placed = await placeMoods(unplaced, answers.moodLevels ?? {});

  return {
    format: 'daylio-csv',
    moods: await withIds(placed.moods),
    entries: [],
    questions: [...dated.questions, ...placed.questions],
    problems,
  };
}
