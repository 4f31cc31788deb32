import { expect, test, vi } from 'vitest';
import { ImportError } from './importError.ts';
import { ARCHIVE_LIMIT, TEXT_LIMIT } from './limits.ts';
import { readImport } from './readImport.ts';
import { backupOf, backupTextOf, csvOf, journalOf, read, zipOf } from './testFiles.ts';

const csv = csvOf('2024-03-05,March 5,Tuesday,21:30,good,,,café');

function hugeSource(size) {
  return { size, read: vi.fn(async (_, length) => new Uint8Array(length).fill(97)) };
}

test.each([
  ['a Daylio CSV', 'daylio-csv', csv],
  ['a zipped Daylio CSV', 'daylio-csv', zipOf({ 'daylio_export.csv': csv })],
  ['a Daylio backup', 'daylio-backup', backupOf([{}])],
  ['an unzipped Daylio backup', 'daylio-backup', backupTextOf([{}])],
  ['a Day One zip', 'dayone', zipOf({ 'Dreams.json': journalOf({}) })],
  ['a bare Day One journal', 'dayone', journalOf({})],
  ['a journal after a byte-order mark', 'dayone', `\uFEFF\n${journalOf({})}`],
])('%s is recognised as %s', async (_, format, file) => {
  expect((await read(file)).format).toBe(format);
});

test.each([
  ['an empty file', '', /is empty/],
  ['a PDF', '%PDF-1.7', /is a PDF/],
  ['a photo', Uint8Array.of(0xff, 0xd8, 0xff, 0xe0), /is a picture/],
  ['a workbook', zipOf({ '[Content_Types].xml': '<Types/>' }), /save it as CSV/],
  ['a zipped backup', zipOf({ 'backup_2024.daylio': backupOf([{}]) }), /unzip it/],
  ['a zip of two CSVs', zipOf({ 'a.csv': csv, 'b.csv': csv }), /one at a time/],
  ['a zip of photos', zipOf({ 'beach.jpg': 'pixels' }), /doesn’t look like/],
  ['a bank statement', 'Date,Payee,Amount\n2024-03-05,Bakery,3.20', /doesn’t look like/],
  ['another app’s JSON', '{"entries":[{"body":"hello"}]}', /doesn’t look like/],
  ['half a journal', journalOf({}).slice(0, -9), /cut short/],
  ['Windows-1252 text', Buffer.from(csv, 'latin1'), /isn’t UTF-8/],
  ['UTF-16 text', Buffer.from(`\uFEFF${csv}`, 'utf16le'), /isn’t UTF-8/],
  ['a header with no rows', csvOf(), /no moods or entries/],
  ['a journal with no entries', journalOf(), /no moods or entries/],
  ['a table with no moods', 'full_date,date,weekday\n2024-03-05,,', /no “mood” column/],
  ['a table with no years', 'date,time,mood\n5-Mar,21:30,good', /no “full_date” column/],
  ['a table with no readable row', csvOf('soon,,,21:30,good'), /row 2.*date/i],
])('%s is refused with its cause', async (_, file, cause) => {
  const error = await read(file).catch((thrown) => thrown);

  expect(error).toBeInstanceOf(ImportError);
  expect(error.message).toMatch(cause);
});

test('a file over 2 GB is refused unread', async () => {
  const source = hugeSource(ARCHIVE_LIMIT.bytes + 1);

  await expect(readImport(source)).rejects.toThrow('over 2 GB');
  expect(source.read).not.toHaveBeenCalled();
});

test('over 100 MB of text is refused on its opening alone', async () => {
  const source = hugeSource(TEXT_LIMIT.bytes + 1);

  await expect(readImport(source)).rejects.toThrow('over 100 MB of text');
  expect(source.read.mock.calls).toEqual([[0, 256]]);
});

test('a file that the phone cannot read is refused in a member’s words', async () => {
  const source = { size: 10, read: () => Promise.reject(new Error('EIO')) };

  await expect(readImport(source)).rejects.toThrow('couldn’t be opened');
});
