import Papa from 'papaparse';

/**
 * Wherever a cell could begin, and a formula with it. Quotes are not enough: a spreadsheet that
 * expects semicolons or tabs ignores ours, and cuts a note at each of those and at each line break.
 */
const FORMULA_START = /(?<=^|[;\t\r\n])(?=[\s"\0]*[=+\-@＝＋－＠])/g;

/** Without this, Excel reads the file in the computer's own code page. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Leaves room for a title that someone has typed above the header. */
const HEADER_WITHIN = 2000;

const MOOD_COLUMNS = [
  'Date',
  'Time',
  'Mood',
  'Mood level',
  'Energy',
  'Energy level',
  'Tags',
  'Note',
  'More in the Vault',
] as const;

export type MoodRow = Record<(typeof MOOD_COLUMNS)[number], string | number | null>;

export const MOODS_HEADER = `${BYTE_ORDER_MARK}${MOOD_COLUMNS.join(',')}\r\n`;

function asText(cell: string | number | null): string {
  return String(cell ?? '').replace(FORMULA_START, "'");
}

export function moodLinesOf(rows: MoodRow[]): string {
  const cells = rows.map((row) => MOOD_COLUMNS.map((column) => asText(row[column])));
  return `${Papa.unparse(cells)}\r\n`;
}

/** Knows it by its header, whatever separator, quotes or case a spreadsheet has given that since. */
export function isOurMoodTable(text: string): boolean {
  return /mood.level\W+energy\W+energy.level\W+tags/i.test(text.slice(0, HEADER_WITHIN));
}
