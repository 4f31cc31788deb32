import { isUtf8 } from 'node:buffer';
import { isNode, LineCounter, parseDocument, visit } from 'yaml';

export type Fault = { line: number; cause: string };
export type Yaml = { value: unknown; lineOf(path: PropertyKey[]): number };

const NOT_UTF8 = 'The file is not UTF-8. Save it again with that encoding.';
const ASTERISK = 'Text that starts with an asterisk needs "double quotes" around it.';
const HASH =
  'A # cuts this text short. Put "double quotes" around it, or a comment on its own line.';

export function parseYaml(bytes: Buffer): Yaml | Fault {
  // The decoder drops a byte order mark, and marks each byte that it cannot read.
  const text = new TextDecoder().decode(bytes).replaceAll(/\r\n?/g, '\n');
  const lineCounter = new LineCounter();
  const document = parseDocument(text, { lineCounter, prettyErrors: false });
  const lineAt = (offset = 0): number => lineCounter.linePos(offset).line;

  if (!isUtf8(bytes)) return { line: lineAt(text.indexOf('\ufffd')), cause: NOT_UTF8 };

  const problems = [...document.errors, ...document.warnings];
  const faults = problems.map(({ pos, message }) => ({ line: lineAt(pos[0]), cause: message }));
  visit(document, {
    Alias(_key, { range }) {
      faults.push({ line: lineAt(range?.[0]), cause: ASTERISK });
    },
    Scalar(_key, { type, value, range }) {
      const isBareText = type === 'PLAIN' && typeof value === 'string';
      const isCutShort = isBareText && /^[ \t]+#/.test(text.slice(range?.[1], range?.[2]));
      if (isCutShort) faults.push({ line: lineAt(range?.[1]), cause: HASH });
    },
  });
  // One slip sets off many errors, and only the first names its cause.
  if (faults[0]) return faults[0];

  /** A field that is missing has no line, so it takes its parent's. */
  function lineOf(path: PropertyKey[]): number {
    if (path.length === 0) return 1;
    const node = document.getIn(path, true);
    return isNode(node) ? lineAt(node.range?.[0]) : lineOf(path.slice(0, -1));
  }
  return { value: document.toJS(), lineOf };
}
