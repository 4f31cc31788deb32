import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { collections } from '../../records/collections.ts';
import { blankContent, entryContent } from '../../vault/entryContent.ts';
import { arrivalsOf } from '../arrivals.ts';
import { previewOf } from '../previewOf.ts';
import { read, zipOf } from '../testFiles.ts';

const AT = '2024-03-05T20:30:00.000Z';
const stamp = { localDate: '2024-03-05', localTime: '21:30' };
const mood = { id: 'm', loggedAt: AT, ...stamp, mood: 4, energy: null, tags: [], note: 'Sunny' };
const entry = { id: 'e', createdAt: AT, ...blankContent('journal', stamp) };

/** Written out here, so that a change which would strand version 1 files fails a test. */
function exportOf(records, { folder = '', media = {}, ...manifest } = {}) {
  const files = {
    'self-care-export.json': JSON.stringify({
      ...{ format: 'self-care-export', version: 1, exportedAt: AT },
      ...{ part: 1, isLastPart: true, leftOutCount: 0, ...manifest },
    }),
    ...media,
  };
  for (const [name, items] of Object.entries({ mood_entries: [mood], ...records })) {
    files[`Records/${name}-1.json`] = typeof items === 'string' ? items : JSON.stringify(items);
  }
  const placed = Object.entries(files).map(([path, contents]) => [folder + path, contents]);
  return zipOf(Object.fromEntries(placed));
}

test('a preview shows its moods, entries and other records', async () => {
  const memo = { ...entry, recordings: [{ file: 'Vault/a.m4a', seconds: 3 }] };
  const contact = { id: 'c', name: 'Sam', phone: '555 0100' };
  const records = { vault_entries: [memo], safety_contacts: [contact] };

  const imported = await read(exportOf(records, { media: { 'Vault/a.m4a': 'sound' } }));

  expect(previewOf(imported)).toMatchObject({
    format: 'self-care',
    moods: [{ date: '2024-03-05', time: '21:30', mood: 4, note: 'Sunny' }],
    entries: [{ date: '2024-03-05', media: [{ kind: 'recording', size: 5 }] }],
    records: [{ collection: 'safety_contacts', body: { name: 'Sam' } }],
    problems: [],
  });
});

test('an export that was zipped again inside a folder reads the same', async () => {
  expect(await read(exportOf({}, { folder: 'My export/' }))).toEqual(await read(exportOf({})));
});

test('an export from a newer app is refused whole', async () => {
  await expect(read(exportOf({}, { version: 2 }))).rejects.toThrow('update this one first');
});

const TOO_DEEP = `${'{"type":"blockquote","content":['.repeat(20_000)}${']}'.repeat(20_000)}`;

test.each([
  ['a level of 9', { mood_entries: [{ ...mood, mood: 9 }, mood] }],
  ['an id that is a path', { vault_entries: [{ ...entry, id: '../x' }] }],
  [
    'a week whose id is no date',
    {
      compass_snapshots: [
        { id: 'x', createdAt: AT, localDate: '2024-03-05', placements: [], note: '' },
      ],
    },
  ],
  [
    'text nested without end',
    { vault_entries: JSON.stringify([entry]).replace('{"type":"paragraph"}', TOO_DEEP) },
  ],
  [
    'a consent under another setting’s id',
    { settings: [{ id: 'theme', name: 'disclaimer', value: { agreedAt: AT, wording: 1 } }] },
  ],
  ['the phone’s own working state', { phone_state: [{ name: 'account', value: 'active' }] }],
  ['a file that is cut short', { messages: '[{"id":' }],
])('%s is reported, and the rest is read', async (_, damaged) => {
  const { records, entries, problems } = await read(exportOf(damaged));

  expect([...records, ...entries]).toMatchObject([{ id: 'm' }]);
  expect(problems).toHaveLength(1);
});

test('an entry whose photo is not in the zip is kept, and reported', async () => {
  const photos = [{ file: '../../a.jpg', thumbnailFile: null, width: 4, height: 3 }];

  const { entries, problems } = await read(exportOf({ vault_entries: [{ ...entry, photos }] }));

  expect(entries).toMatchObject([{ id: 'e', media: [] }]);
  expect(problems).toMatchObject([{ place: 'Entry from 5 March 2024' }]);
});

test('one part of several says that there are others', async () => {
  const { problems } = await read(exportOf({}, { isLastPart: false }));

  expect(problems).toMatchObject([{ place: 'This is part 1' }]);
});

test('any values in a record give one that can be saved, or a line in the report', async () => {
  const fields = fc.constantFrom(...Object.keys({ ...mood, ...entry }), 'sourceId', 'vaultEntryId');
  const changes = fc.dictionary(fields, fc.jsonValue({ maxDepth: 2 }), { maxKeys: 1 });

  const check = fc.asyncProperty(changes, async (change) => {
    const moods = [mood, { ...mood, ...change }];
    const file = exportOf({ mood_entries: moods, vault_entries: [{ ...entry, ...change }] });
    const imported = await read(file);
    const { records, entries } = await arrivalsOf(imported, 'secret');

    for (const { collection, body } of records) collections[collection].schema.parse(body);
    for (const { content } of entries) entryContent.parse(content);
    expect(records.length + entries.length + imported.problems.length).toBe(3);
  });
  await fc.assert(check, { seed: 1, numRuns: 200 });
});
