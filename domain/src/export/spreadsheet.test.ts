import * as fc from 'fast-check';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { read } from '../import/testFiles.ts';
import { moodLinesOf, MOODS_HEADER } from './spreadsheet.ts';

function tableWith(cells) {
  const row = { Date: '2027-01-08', Time: '09:00', Mood: 'Good', 'Mood level': 4, ...cells };
  return MOODS_HEADER + moodLinesOf([row]);
}

function noteIn(table) {
  return Papa.parse(table, { header: true }).data[0].Note;
}

test('a note with commas, quotes, lines and emoji reads back as it was written', () => {
  const Note = 'Tea, then "a walk" - 2+2\nSlept 😴';

  expect(noteIn(tableWith({ Note }))).toBe(Note);
});

test.each(['=1+1', '+1', '-1', '@SUM(1)', ' =1+1', '=1+1\nmore'])('%j stays text', (Note) => {
  expect(noteIn(tableWith({ Note }))).toBe(`'${Note}`);
});

test.each([',', ';', '\t'])(
  'no cell is a formula to a spreadsheet that splits at %j',
  (delimiter) => {
    const text = fc.string({ unit: fc.constantFrom(...'=+-@ a1,;"\t\r\n') });

    const check = fc.property(text, text, (Tags, Note) => {
      const table = tableWith({ Tags, Note }).replace(/\r\n?/g, '\n');
      const cells = Papa.parse(table, { delimiter, newline: '\n' }).data.flat();
      expect(cells.filter((cell) => /^\s*[=+\-@]/.test(cell))).toEqual([]);
    });
    fc.assert(check, { seed: 1, numRuns: 500 });
  },
);

test('the table opens with a byte-order mark, so that Excel reads it as UTF-8', () => {
  expect(tableWith({})).toMatch(/^\uFEFFDate,/);
});

test.each([
  ['as it was exported', tableWith({})],
  ['after a spreadsheet', `My moods\n${tableWith({}).replaceAll(',', ';').toUpperCase()}`],
])('importing the table alone, %s, asks for the zip', async (_, table) => {
  await expect(read(table)).rejects.toThrow('choose the whole zip');
});
