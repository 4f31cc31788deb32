import * as fc from 'fast-check';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { instant, localDate, localTime } from '../localTime.ts';
import { moodEntry } from '../records/moodEntry.ts';
import { plainTextOf, richText } from '../vault/richText.ts';
import { ImportError } from './importError.ts';
import { moodRecordsOf } from './moodRecords.ts';
import { backupOf, csvOf, journalOf, read, zipOf } from './testFiles.ts';

function forAny(arbitrary, check) {
  return fc.assert(fc.asyncProperty(arbitrary, check), { seed: 1, numRuns: 200 });
}

function textFrom(...pieces) {
  return fc.string({ unit: fc.constantFrom(...pieces), maxLength: 40, size: 'max' });
}

function someOf(fields) {
  const anything = fc.oneof(fc.integer({ min: -2, max: 62 }), fc.jsonValue({ maxDepth: 2 }));
  return fc.dictionary(fc.constantFrom(...fields), anything, { maxKeys: 2 });
}

function nullIfRefused(error) {
  if (error instanceof ImportError) return null;
  throw error;
}

async function expectReadOrRefused(file) {
  const imported = await read(file).catch(nullIfRefused);
  if (!imported) return;

  for (const mood of imported.moods) moodEntry.parse(moodRecordsOf({ ...mood, mood: 3 }).moodEntry);
  for (const entry of imported.entries) {
    richText.parse(entry.text);
    localDate.parse(entry.date);
    localTime.nullable().parse(entry.time);
    instant.parse(entry.instant);
  }
  const ids = [...imported.moods, ...imported.entries].map(({ id }) => id);
  expect(new Set(ids).size).toBe(ids.length);
}

test('any bytes are read or refused', async () => {
  const opening = fc.constantFrom('', 'PK\x03\x04', 'PK\x05\x06', '{"', 'eyJ', csvOf(''));

  await forAny(fc.tuple(opening, fc.uint8Array({ size: 'medium' })), ([start, rest]) =>
    expectReadOrRefused(Buffer.concat([Buffer.from(start), rest])),
  );
});

test('any rows under a Daylio header are read or refused', async () => {
  const starts = ['\n2024-03-05,,,9:30,good,', '\n3/4/24,March 4,Monday,', '\n45356,,,'];
  const rows = textFrom(...starts, ...',,"\n\r|;0.:\0😀', 'pm', '<li>', '&#0;', 'x'.repeat(70));

  await forAny(rows, (text) => expectReadOrRefused(csvOf(text)));
});

test('any values in a backup’s entries are read or refused', async () => {
  const entry = someOf(['year', 'month', 'hour', 'datetime', 'mood', 'note', 'tags', 'assets']);

  await forAny(fc.array(entry), (entries) => expectReadOrRefused(backupOf(entries)));
});

test('any values in a journal’s entries are read or refused', async () => {
  const entry = someOf(['uuid', 'creationDate', 'timeZone', 'text', 'richText', 'tags', 'photos']);

  await forAny(fc.array(entry), (entries) => expectReadOrRefused(journalOf(...entries)));
});

test.each([0, 6])('a zip at level %i with one wrong byte never gives wrong data', async (level) => {
  const journal = journalOf({ text: 'Dear diary', photos: [{ identifier: 'P', md5: 'aaa' }] });
  const zip = zipOf({ 'J.json': journal, 'photos/aaa.jpeg': Uint8Array.of(1, 2, 3) }, level);

  await forAny(fc.noBias(fc.tuple(fc.nat(zip.length - 1), fc.nat(255))), async ([at, byte]) => {
    const imported = await read(zip.with(at, byte)).catch(nullIfRefused);
    if (!imported) return;
    const [{ text, media }] = imported.entries;
    const photo = await media[0]?.read().catch(nullIfRefused);

    expect(plainTextOf(text)).toBe('Dear diary');
    if (photo) expect(photo).toEqual(Uint8Array.of(1, 2, 3));
  });
});

test('any notes come back from a CSV as they were written', async () => {
  const notes = fc.array(textFrom(...'x ,;"|\n\t😀é&', '<3'), { minLength: 1 });

  await forAny(notes, async (written) => {
    const rows = written.map((note) => ['2024-03-05', '', '', '9:30', 'good', '', '', note]);
    const { moods } = await read(csvOf(Papa.unparse(rows)));

    expect(moods.map(({ note }) => note)).toEqual(written.map((note) => note.trim()));
  });
});

test('no Markdown loses a word', async () => {
  const marks = [...' \n\n\t*_`[]()<>|!:"\\', '# ', '- ', '1. ', '```', '~~~', '---', '](', '!['];

  await forAny(textFrom('word', 'word', 'word', ...marks), async (text) => {
    const [entry] = (await read(journalOf({ text }))).entries;
    const kept = `${entry.title} ${plainTextOf(entry.text)}`;

    expect(kept.split('word').length).toBe(text.split('word').length);
  });
});
