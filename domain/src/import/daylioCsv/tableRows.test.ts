import { expect, test } from 'vitest';
import { tableRows } from './tableRows.ts';

const columns = ['fullDate', 'mood', 'note'];

const rowsOf = (text, delimiter = ',') => [...tableRows(text, { delimiter, columns })];

test('a Greek question mark does not cut a note where semicolons part the cells', () => {
  const [row] = rowsOf('2024-03-05;good;Γιατί\u037E Δεν ξέρω', ';');

  expect(row.cells.note).toBe('Γιατί; Δεν ξέρω');
});

test('a line of another separator is empty wherever it stands', () => {
  const rows = rowsOf('2024-03-05,good,Sun\n;;;\n2024-03-04,bad,Rain\n'.repeat(5));

  expect(rows.filter(Boolean)).toHaveLength(10);
});

test('each empty line gives the caller a chance to give way', () => {
  expect(rowsOf(',,\n,,\n,,')).toEqual([null, null, null]);
});
