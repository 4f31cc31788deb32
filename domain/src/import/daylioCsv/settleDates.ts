import type { DateOrder, Question } from '../imported.ts';
import { collectInTurns } from '../inTurns.ts';
import type { Order } from './dateReadings.ts';
import { type PossibleDate, possibleDatesOf } from './possibleDates.ts';
import type { TableRow } from './readTable.ts';

export type DatedRow = TableRow & { date: string | null };
type OpenRow = { row: TableRow; possible: PossibleDate[] };

const ORDERS: Order[] = ['dayFirst', 'monthFirst', 'yearFirst'];

/** A row's own cells settle its date, or else the other rows do. Failing both, the member does. */
export async function settleDates(
  table: TableRow[],
  answer: DateOrder | null,
): Promise<{ rows: DatedRow[]; questions: Question[] }> {
  let fittingOrders = ORDERS;
  const openRows = await collectInTurns(table, (row) => {
    const possible = possibleDatesOf(row.cells);
    fittingOrders = fittingOrders.filter((order) => allows(possible, order));
    return { row, possible };
  });

  const bothFit = fittingOrders.includes('dayFirst') && fittingOrders.includes('monthFirst');
  const shownOrder = bothFit ? undefined : fittingOrders[0];
  const order = shownOrder ?? answer ?? 'dayFirst';

  const rows = await collectInTurns(openRows, ({ row, possible }) => ({
    ...row,
    date: dateIn(possible, order) ?? possible[0]?.date ?? null,
  }));
  return { rows, questions: shownOrder ? [] : askIfAmbiguous(openRows, answer) };
}

function allows(possible: PossibleDate[], order: Order): boolean {
  if (possible.length === 0) return true;
  return possible.some((each) => each.order === null || each.order === order);
}

function dateIn(possible: PossibleDate[], order: Order): string | undefined {
  return possible.find((each) => each.order === order)?.date;
}

function askIfAmbiguous(openRows: OpenRow[], answer: DateOrder | null): Question[] {
  for (const { row, possible } of openRows) {
    const dayFirst = dateIn(possible, 'dayFirst');
    const monthFirst = dateIn(possible, 'monthFirst');
    if (!dayFirst || !monthFirst || dayFirst === monthFirst) continue;

    const written = row.cells.fullDate || row.cells.date;
    return [{ kind: 'dateOrder', example: { written, dayFirst, monthFirst }, answer }];
  }
  return [];
}
