import Papa from 'papaparse';

/** Rows are numbered as a spreadsheet shows them. One whose quotes do not pair up has no values. */
type CsvRow = { number: number; values: string[] | null };

/** Excel writes a million such lines under a sheet whose columns were formatted to the bottom. */
const BARE_SEPARATORS = /^[\s,;]*$/;

/**
 * Parses one row at a time. Given the whole text, papaparse would let one stray quote swallow
 * the rows after it, and would hold the thread until it had finished.
 */
export function* csvRows(csv: string, delimiter: string): Generator<CsvRow> {
  // Exports that were joined end to end keep a byte-order mark each.
  const text = `${csv.replace(/\r\n?/g, '\n').replaceAll('\uFEFF', '')}\n`;

  let start = 0;
  for (let number = 1; start < text.length; number += 1) {
    const { values, end } = parseRow(text, start, delimiter);
    yield { number, values };
    start = end;
  }
}

function parseRow(
  text: string,
  start: number,
  delimiter: string,
): { values: string[] | null; end: number } {
  const options = { delimiter, newline: '\n', preview: 1, fastMode: false } as const;

  let end = endOfLine(text, start);
  if (BARE_SEPARATORS.test(text.slice(start, end))) return { values: [], end };

  for (;;) {
    const lines = withQuotesFirst(text.slice(start, end), delimiter);
    const { data, errors, meta } = Papa.parse<string[]>(lines, options);
    const [error] = errors;
    if (!error) return { values: data[0] ?? [], end: start + meta.cursor };

    const mayCloseLater = error.code === 'MissingQuotes' && end < text.length;
    if (!mayCloseLater) return { values: null, end: endOfLine(text, start) };

    // A note runs over several lines. Looking twice as far each time keeps a long one quick.
    end = endOfLine(text, start + 2 * (end - start));
  }
}

/** papaparse sees a quote only as a cell's first character, so `, "Tea"` becomes `," Tea"`. */
function withQuotesFirst(lines: string, delimiter: string): string {
  if (!lines.includes(' "')) return lines;
  const startOfCell = `^|[${delimiter}]`;
  const insideDoubledQuote = '(?<=")(?=")';
  const quotedRun = new RegExp(`(${startOfCell}|${insideDoubledQuote})( *)"([^"]*"?)`, 'g');
  return lines.replace(quotedRun, '$1"$2$3');
}

function endOfLine(text: string, from: number): number {
  const lineBreak = text.indexOf('\n', from);
  return lineBreak === -1 ? text.length : lineBreak + 1;
}
