import { ImportError } from '../importError.ts';
import { collectInTurns } from '../inTurns.ts';
import { type Columns, columnsNamedBy, missingColumnOf, standardColumns } from './columns.ts';
import { csvRows } from './csvRows.ts';
import { dateReadingsOf } from './dateReadings.ts';
import { commonestFirst } from './tally.ts';
import { readTime } from './timeOfDay.ts';

export type Layout = { delimiter: string; columns: Columns };
type Sample = { delimiter: string; rows: string[][] };

/** A space after the separator belongs to it, or the quotes that follow would be read as text. */
const DELIMITERS = [', ', '; ', ',', ';', '\t', '|'];
const SAMPLE_LENGTH = 64 * 1024;
const SAMPLE_ROWS = 200;
const NARROWEST_LAYOUT = 7;

/** Finds the separator by what it makes of the header, as pipes and titles mislead a guess. */
export async function findLayout(text: string): Promise<Layout | null> {
  const samples = await collectInTurns(DELIMITERS, (delimiter) => sampleOf(text, delimiter));
  const candidates = await collectInTurns(samples, (sample) => {
    const layout = layoutByHeader(sample) ?? layoutByContent(sample);
    if (!layout) return null;
    const fittingRows = sample.rows.filter((row) => row.length >= layout.columns.length).length;
    return { layout, fittingRows };
  });

  const [best] = candidates.sort((a, b) => b.fittingRows - a.fittingRows);
  if (!best) return null;

  const missing = missingColumnOf(best.layout.columns);
  if (missing === null) return best.layout;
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
  const [width] = commonestFirst(moodRows.map((row) => row.length));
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
