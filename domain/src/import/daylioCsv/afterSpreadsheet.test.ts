import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { CSV_HEADER, read } from '../testFiles.ts';

const header = CSV_HEADER.split(',');
const rows = [
  [
    '2024-03-05',
    'March 5',
    'Tuesday',
    '21:30',
    'Solid',
    'a | b | c',
    'Tea; toast',
    'Said "hi", left',
  ],
  ['2024-02-03', 'February 3', 'Saturday', '08:05', 'good', '', '', 'One\nTwo'],
];
const table = [header, ...rows];

function save(cells, options) {
  return Papa.unparse(cells, { newline: '\n', ...options });
}

const clean = save(table);

test.each([
  ['semicolons', save(table, { delimiter: ';' })],
  ['tabs', save(table, { delimiter: '\t' })],
  ['pipes', save(table, { delimiter: '|' })],
  ['a space after each comma', save(table, { delimiter: ', ' })],
  ['a space after some commas', save(table, { delimiter: ', ' }).replace(', "Said', ',"Said')],
  ['a ruled line at the end', `${clean}\n-----`],
  ['quotes round every cell', save(table, { quotes: true })],
  ['Windows line ends', clean.replaceAll('\n', '\r\n')],
  ['old Mac line ends', clean.replaceAll('\n', '\r')],
  ['a byte-order mark', `\uFEFF${clean}`],
  ['a line that names the separator', `sep=;\n${save(table, { delimiter: ';' })}`],
  ['a title above the header', `Table 1\nMy moods, 2024,,,\n\n${clean}`],
  ['empty rows', save([header, [], rows[0], ['', ' ', ''], rows[1], ['', '']])],
  ['a header in words', clean.replace(CSV_HEADER, CSV_HEADER.toUpperCase().replaceAll('_', ' '))],
  ['its header sorted to the bottom', save([...rows, header])],
  ['its columns reversed', save(table.map((row) => [...row].reverse()))],
  ['a column added', save(table.map((row) => ['extra', ...row]))],
  ['empty columns at the end', save(table.map((row) => [...row, '', '']))],
  ['a capital on a default mood', clean.replace('good', 'Good')],
])('a file with %s reads as the clean one does', async (_, file) => {
  expect(await read(file)).toEqual(await read(clean));
});
