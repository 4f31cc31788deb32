import { ImportError } from '../importError.ts';
import { collectInTurns } from '../inTurns.ts';
import { type Columns, columnsNamedBy, missingColumnOf, standardColumns } from './columns.ts';
import { csvRows } from './csvRows.ts';
import { dateReadingsOf } from './dateReadings.ts';
import { commonestFirst, tally } from './tally.ts';
import { readTime } from './timeOfDay.ts';

export type Layout = { delimiter: string; columns: Columns };
type Sample = { delimiter: string; rows: string[][] };

const DELIMITERS = [',', ';', '\t', '|'];
const SAMPLE_LENGTH = 64 * 1024;
const SAMPLE_ROWS = 200;
const NARROWEST_LAYOUT = 7;

/** Finds the separator by what it makes of the header, as pipes and titles mislead a guess. */
export async function findLayout(text: string): Promise<Layout | null> {
  const [layout] = await collectInTurns(DELIMITERS, (delimiter) => {
    const sample = sampleOf(text, delimiter);
    return layoutByHeader(sample) ?? layoutByContent(sample);
  });
  if (!layout) return null;

  const missing = missingColumnOf(layout.columns);
  if (missing === null) return layout;
  throw new ImportError(`This table has no “${missing}” column, which a Daylio CSV needs.`);
}

function sampleOf(text: string, delimiter: string): Sample {
  const rows: string[][] = [];
  for (const { values } of csvRows(text.slice(0, SAMPLE_LENGTH), delimiter)) {
    rows.push(values ?? []);
    if (rows.length === SAMPLE_ROWS) break;
  }
  return { delimiter, rows };
}

function layoutByHeader({ delimiter, rows }: Sample): Layout | null {
  const headers = rows.map(columnsNamedBy);
  const complete = headers.find((columns) => missingColumnOf(columns) === null);
  const columns = complete ?? headers.find((each) => each.filter(Boolean).length >= 3);
  return columns ? { delimiter, columns } : null;
}

function layoutByContent({ delimiter, rows }: Sample): Layout | null {
  const moodRows = rows.filter(looksLikeMood);
  const [width] = commonestFirst(tally(moodRows.map((row) => row.length)));
  if (width === undefined) return null;

  const startsWithYear = moodRows.every(([first = '']) => isYear(first));
  return { delimiter, columns: standardColumns(width, startsWithYear) };
}

function looksLikeMood(row: string[]): boolean {
  const [first = '', date = '', , time = ''] = row.map((cell) => cell.trim());
  if (row.length < NARROWEST_LAYOUT || readTime(time, false) === null) return false;
  return (isYear(first) || isDate(first)) && isDate(date);
}

function isDate(cell: string): boolean {
  return dateReadingsOf(cell).length > 0;
}

function isYear(cell: string): boolean {
  return /^\d{4}$/.test(cell.trim());
}
