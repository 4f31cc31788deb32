import { expect, test } from 'vitest';
import { aLesson, aModule, memberOf } from '../../../../../test/support/library';
import { openDatabase } from '../../../../../test/support/openDatabase';
import { signedInPhone } from '../../../../../test/support/signedInPhone';
import { listShelfPage, readShelfContents } from './browseQueries';
import { refreshCatalogue, replaceCatalogue } from './catalogue';
import { searchLibrary } from './searchLibrary';

const LIBRARY = [
  aModule('Deep rest', {
    level: 2,
    topics: ['rest'],
    lessons: [aLesson('The café that isn’t open')],
  }),
  aModule('Nights', {
    topics: ['rest', 'fear'],
    concerns: ['sleep'],
    lessons: [aLesson('Restless legs')],
  }),
  aModule('Self-doubt', {
    framework: 'ACT',
    topics: ['fear'],
    lessons: [aLesson('Losing interest')],
  }),
];

const titlesOf = (rows) => rows.map(({ title }) => title);

async function databaseWith(library = LIBRARY) {
  const { db } = await openDatabase();
  const modules = library.map((module) => ({ ...module, revision: 'a1' }));
  await db.transaction((tx) => replaceCatalogue(tx, { revision: 'a1', modules }));
  return db;
}

test('a catalogue that has not changed is not stored again', async () => {
  const phone = await signedInPhone();
  const commits = [];
  phone.db.onCommit((author) => commits.push(author));
  await refreshCatalogue(memberOf(phone));
  await refreshCatalogue(memberOf(phone));

  expect(commits).toEqual(['background']);
});

test.each(['cafe', 'CAFÉ', 'cafe\u0301', "isn't", 'isnt', '  open   caf ', 'ópen'])(
  'searching for “%s” finds “The café that isn’t open”',
  async (typed) => {
    expect(titlesOf(await searchLibrary(await databaseWith(), typed))).toEqual([
      'The café that isn’t open',
    ]);
  },
);

test('a hyphen in a title can be typed as a space', async () => {
  expect(titlesOf(await searchLibrary(await databaseWith(), 'self doubt'))).toEqual(['Self-doubt']);
});

test('a search gives modules, then lessons, then modules on that subject', async () => {
  expect(titlesOf(await searchLibrary(await databaseWith(), 'rest'))).toEqual([
    'Deep rest',
    'Restless legs',
    'Nights',
  ]);
});

test.each(['%', '_', '" OR 1=1 --', '🌙'])(
  '“%s” is only text, and finds nothing',
  async (typed) => {
    expect(await searchLibrary(await databaseWith(), typed)).toEqual([]);
  },
);

test('a pasted page finds nothing, and does not fail', async () => {
  expect(await searchLibrary(await databaseWith(), 'many words '.repeat(5000))).toEqual([]);
});

test.each([
  [{ framework: 'CBT' }, ['Nights', 'Deep rest']],
  [{ topic: 'fear' }, ['Nights', 'Self-doubt']],
  [{ framework: 'ACT', topic: 'fear' }, ['Self-doubt']],
])('the shelf %j holds %j', async (shelf, titles) => {
  expect(titlesOf(await listShelfPage(await databaseWith(), shelf, null))).toEqual(titles);
});

test('a shelf offers only the topics that are on it', async () => {
  const { topics } = await readShelfContents(await databaseWith(), { framework: 'ACT' });

  expect(topics).toEqual(['fear']);
});

test('a long shelf comes in pages, with each module once', async () => {
  const library = Array.from({ length: 70 }, (_, index) => aModule(`Module ${index + 10}`));
  const db = await databaseWith(library);
  const page = await listShelfPage(db, {}, null);
  const nextPage = await listShelfPage(db, {}, page.at(-1));

  expect(titlesOf([...page, ...nextPage])).toEqual(titlesOf(library));
});
