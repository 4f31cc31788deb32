// What the first page has room for. Whatever is left over goes on later pages.

import type { FinishedLesson } from '../../progress/progressStorage';
import type { Brief } from '../readBrief';
import { type Opening, openingOf } from './opening';
import { valuesAtAGlance } from './valuesAtAGlance';

const MOST_LESSONS = 3;
/** What the headings and the chart leave, on the smallest paper. */
const LINES_OF_TEXT = 16;
const BRING_UP_LINES = { fewest: 5, most: 10 };
/** In characters. */
const WIDTH = { page: 90, column: 42 };

function countLines(texts: string[], width: number): number {
  return texts.reduce((lines, text) => lines + Math.ceil(text.length / width), 0);
}

export function lessonsOnFirstPage(lessons: FinishedLesson[]): string[] {
  return lessons.slice(-MOST_LESSONS).map(({ body }) => body.title);
}

/** The member's own words get the lines that the rest of the page leaves. */
export function bringUpOnFirstPage({ bringUp, patterns, weeks, lessons }: Brief): Opening {
  const values = valuesAtAGlance(weeks).map(({ heading, names }) => `${heading}: ${names}`);
  const columnLines = Math.max(
    countLines(values, WIDTH.column),
    countLines(lessonsOnFirstPage(lessons), WIDTH.column),
  );
  const spare = LINES_OF_TEXT - countLines(patterns, WIDTH.page) - columnLines;
  return openingOf(bringUp, Math.min(Math.max(spare, BRING_UP_LINES.fewest), BRING_UP_LINES.most));
}
