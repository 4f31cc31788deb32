import Papa from 'papaparse';
import { evenOut } from '../tidyText.ts';

/** Rows are numbered as a spreadsheet shows them. One whose quotes do not pair up has no values. */
export type CsvRow = { number: number; values: string[] | null };

/** Excel writes a million such lines under a sheet whose columns were formatted to the bottom. */
const BARE_SEPARATORS = /^[\s,;]*$/;

const LONGEST_BLOCK = 8 * 1024;

/**
 * Parses a few rows at a time. Given the whole text, papaparse would let one stray quote swallow
 * the rows after it, and would hold the thread until it had finished.
 */
export function* csvRows(csv: string, delimiter: string): Generator<CsvRow> {
  // Exports that were joined end to end keep a byte-order mark each.
  const text = `${evenOut(csv).replaceAll('\uFEFF', '')}\n`;

  let start = 0;
  let number = 0;
  let blockLength = 1;
  while (start < text.length) {
    const { rows, end } = nextRows(text, start, blockLength, delimiter);
    // They are taken out of the list, which papaparse's closures would keep alive long after.
    for (const values of rows.splice(0)) {
      number += 1;
      yield { number, values };
    }
    // Blocks grow while rows are sound, so that each broken row costs only its own length.
    blockLength = Math.min(2 * (end - start), LONGEST_BLOCK);
    start = end;
  }
}

/** At least one row, and where the last of them ends. */
function nextRows(
  text: string,
  start: number,
  blockLength: number,
  delimiter: string,
): { rows: CsvRow['values'][]; end: number } {
  const endOfFirstLine = endOfLine(text, start);
  if (BARE_SEPARATORS.test(text.slice(start, endOfFirstLine))) {
    return { rows: [[]], end: endOfFirstLine };
  }

  // A note may run on past the block. Looking twice as far each time keeps a long one quick.
  for (let reach = blockLength; ; reach *= 2) {
    const end = endOfLine(text, start + reach);
    const { rows, length, error } = parseUpToError(text.slice(start, end), delimiter);
    if (rows.length > 0) return { rows, end: start + length };

    const mayCloseLater = error?.code === 'MissingQuotes' && end < text.length;
    if (!mayCloseLater) return { rows: [null], end: endOfFirstLine };
  }
}

type Parsed = { rows: string[][]; length: number; error?: Papa.ParseError };

function parseUpToError(lines: string, delimiter: string): Parsed {
  const parsed: Parsed = { rows: [], length: 0 };
  Papa.parse<string[]>(withQuotesFirst(lines, delimiter), {
    delimiter,
    newline: '\n',
    fastMode: false,
    step({ data, errors: [error], meta }, parser) {
      parsed.error = error;
      const isPastLastLine = parsed.length === lines.length;
      if (error || isPastLastLine) return parser.abort();
      parsed.rows.push(data);
      parsed.length = meta.cursor;
    },
  });
  return parsed;
}

/** papaparse sees a quote only as a cell's first character, so `, "Tea"` becomes `," Tea"`. */
function withQuotesFirst(lines: string, delimiter: string): string {
  if (!lines.includes(' "')) return lines;
  const startOfCell = `(?:^|[\n${delimiter}])`;
  const unquotedCell = `${startOfCell} *[^" \n${delimiter}][^\n${delimiter}]*`;
  const insideDoubledQuote = '(?<=")(?=")';
  const quotedRun = `(${startOfCell}|${insideDoubledQuote})( *)(")([^"]*"?)`;
  return lines.replace(new RegExp(`${quotedRun}|(${unquotedCell})`, 'g'), '$1$3$2$4$5');
}

function endOfLine(text: string, from: number): number {
  const lineBreak = text.indexOf('\n', from);
  return lineBreak === -1 ? text.length : lineBreak + 1;
}
