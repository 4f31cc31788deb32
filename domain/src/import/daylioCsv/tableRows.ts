import {
  type Cells,
  type Columns,
  columnsNamedBy,
  EMPTY_CELLS,
  missingColumnOf,
} from './columns.ts';
import { csvRows } from './csvRows.ts';
import type { Layout } from './findLayout.ts';

export type TableRow = {
  number: number;
  cells: Cells;
  /** Why the row could not be split into its columns. Its cells are then empty. */
  fault?: string;
};

const BLANK_OR_RULED = /^[-=_`]*$/;

const BROKEN_QUOTES = 'It was left out, because its quotation marks don’t pair up.';
const TOO_LONG = 'It was left out, because it has more cells than the table has columns.';

/** Every row but headers, empty rows and whatever title stands at the top. */
export function* tableRows(text: string, layout: Layout): Generator<TableRow> {
  let { columns } = layout;
  let hasBegun = false;

  for (const { number, values } of csvRows(text, layout.delimiter)) {
    if (!values) {
      yield { number, cells: EMPTY_CELLS, fault: BROKEN_QUOTES };
      continue;
    }
    const row = values.map((cell) => cell.trim());
    if (row.every((cell) => BLANK_OR_RULED.test(cell))) continue;

    // Sorting can move the header anywhere, and joined exports bring a header each.
    if (isHeader(row)) {
      columns = columnsNamedBy(row);
      hasBegun = true;
      continue;
    }

    const cells = nameCells(row, columns);
    hasBegun ||= cells.mood !== '' && /\d/.test(cells.fullDate + cells.year);
    if (!hasBegun) continue;

    const fits = row.slice(columns.length).every((cell) => cell === '');
    yield fits ? { number, cells } : { number, cells: EMPTY_CELLS, fault: TOO_LONG };
  }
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
