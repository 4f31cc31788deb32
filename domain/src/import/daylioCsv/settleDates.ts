import type { DateOrder, Question } from '../imported.ts';
import type { Cells } from './columns.ts';
import type { Order } from './dateReadings.ts';
import { type PossibleDate, possibleDatesOf } from './possibleDates.ts';

type Example = Extract<Question, { kind: 'dateOrder' }>['example'];

/** What the rows so far show: the orders that fit them all, and the first that reads two ways. */
export type DateEvidence = { orders: Order[]; example: Example | null };

export const NO_EVIDENCE: DateEvidence = {
  orders: ['dayFirst', 'monthFirst', 'yearFirst'],
  example: null,
};

export function withEvidenceOf(cells: Cells, { orders, example }: DateEvidence): DateEvidence {
  const possible = possibleDatesOf(cells);
  return {
    orders: orders.filter((order) => allows(possible, order)),
    example: example ?? exampleOf(cells, possible),
  };
}

/** A row's own cells settle its date, or else the other rows do. Failing both, the member does. */
export function settleOrder(
  { orders, example }: DateEvidence,
  answer: DateOrder | null,
): { order: Order; questions: Question[] } {
  const bothFit = orders.includes('dayFirst') && orders.includes('monthFirst');
  if (orders[0] && !bothFit) return { order: orders[0], questions: [] };
  return {
    order: answer ?? 'dayFirst',
    questions: example ? [{ kind: 'dateOrder', example, answer }] : [],
  };
}

export function dateOf(cells: Cells, order: Order): string | null {
  const possible = possibleDatesOf(cells);
  return dateIn(possible, order) ?? possible[0]?.date ?? null;
}

function allows(possible: PossibleDate[], order: Order): boolean {
  if (possible.length === 0) return true;
  return possible.some((each) => each.order === null || each.order === order);
}

function dateIn(possible: PossibleDate[], order: Order): string | undefined {
  return possible.find((each) => each.order === order)?.date;
}

function exampleOf(cells: Cells, possible: PossibleDate[]): Example | null {
  const dayFirst = dateIn(possible, 'dayFirst');
  const monthFirst = dateIn(possible, 'monthFirst');
  if (!dayFirst || !monthFirst || dayFirst === monthFirst) return null;
  return { written: cells.fullDate || cells.date, dayFirst, monthFirst };
}
