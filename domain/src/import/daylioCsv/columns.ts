/** In the order of Daylio's newest export, and then the column that only its oldest has. */
const COLUMNS = [
  'fullDate',
  'date',
  'weekday',
  'time',
  'mood',
  'activities',
  'scales',
  'noteTitle',
  'note',
  'year',
] as const;

type Column = (typeof COLUMNS)[number];

/** What each position in a row holds. Null is a column that someone added. */
export type Columns = (Column | null)[];

export type Cells = Record<Column, string>;

const COLUMN_BY_NAME = new Map(COLUMNS.map((column) => [column.toLowerCase(), column]));

export const EMPTY_CELLS = Object.fromEntries(COLUMNS.map((column) => [column, ''])) as Cells;

/** Reads a row as if it were the header, up to its last name. */
export function columnsNamedBy(row: string[]): Columns {
  const names = row.map((cell) => cell.toLowerCase().replace(/[\s_-]/g, ''));
  while (names.at(-1) === '') names.pop();

  const unclaimed = new Set(COLUMNS);
  return names.map((name) => {
    const column = COLUMN_BY_NAME.get(name);
    const isFirstOfItsName = column && unclaimed.delete(column);
    return isFirstOfItsName ? column : null;
  });
}

/** `date` alone will not do: it has no year, or one that a spreadsheet made up. */
export function missingColumnOf(columns: Columns): 'mood' | 'full_date' | null {
  if (!columns.includes('mood')) return 'mood';
  if (columns.includes('fullDate')) return null;
  return columns.includes('year') && columns.includes('date') ? null : 'full_date';
}

/** Daylio's four layouts, for a file that has lost its header. */
export function standardColumns(width: number, startsWithYear: boolean): Columns {
  const shared = ['date', 'weekday', 'time', 'mood', 'activities'] as const;
  if (startsWithYear) return ['year', ...shared, 'note'];
  if (width <= 7) return ['fullDate', ...shared, 'note'];
  if (width === 8) return ['fullDate', ...shared, 'noteTitle', 'note'];
  return ['fullDate', ...shared, 'scales', 'noteTitle', 'note'];
}
