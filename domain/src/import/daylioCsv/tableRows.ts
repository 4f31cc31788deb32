import {
  type Cells,
  type Columns,
  columnsNamedBy,
  EMPTY_CELLS,
  missingColumnOf,
} from './columns.ts';
import { type CsvRow, csvRows } from './csvRows.ts';
import type { Layout } from './findLayout.ts';

export type TableRow = {
  number: number;
  cells: Cells;
  /** Why the row could not be split into its columns. Its cells are then empty. */
  fault?: string;
};

const BLANK_OR_RULED = /^[-=_`,;\s]*$/;

const BROKEN_QUOTES = 'It was left out, because its quotation marks don’t pair up.';
const TOO_LONG = 'It was left out, because it has more cells than the table has columns.';

/**
 * Gives null for a header, an empty row or a title at the top. Passing over them here would hold
 * the thread for as long as a run of empty rows lasts.
 */
export function* tableRows(text: string, layout: Layout): Generator<TableRow | null> {
  let { columns } = layout;
  let hasBegun = false;

  function readRow({ number, values }: CsvRow): TableRow | null {
    if (!values) return { number, cells: EMPTY_CELLS, fault: BROKEN_QUOTES };
    // Only once the cells are cut apart, since it turns a Greek question mark into a semicolon.
    const row = values.map((cell) => cell.normalize('NFC').trim());
    if (row.every((cell) => BLANK_OR_RULED.test(cell))) return null;

    // Sorting can move the header anywhere, and joined exports bring a header each.
    if (isHeader(row)) {
      columns = columnsNamedBy(row);
      hasBegun = true;
      return null;
    }

    const cells = nameCells(row, columns);
    hasBegun ||= cells.mood !== '' && /\d/.test(cells.fullDate + cells.year);
    if (!hasBegun) return null;

    const fits = row.slice(columns.length).every((cell) => cell === '');
    return fits ? { number, cells } : { number, cells: EMPTY_CELLS, fault: TOO_LONG };
  }

  for (const row of csvRows(text, layout.delimiter)) yield readRow(row);
}

/** The first test spares nearly every row the slow second. */
function isHeader(row: string[]): boolean {
  return /mood/i.test(row.join()) && missingColumnOf(columnsNamedBy(row)) === null;
}

function nameCells(row: string[], columns: Columns): Cells {
  const cells = { ...EMPTY_CELLS };
  columns.forEach((column, index) => {
    if (column !== null) cells[column] = row[index] ?? '';
  });
  return cells;
}
