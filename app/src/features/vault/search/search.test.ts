import { richTextOf } from '@self-care/domain/vault/richText';
import { expect, test } from 'vitest';
import {
  addEntry,
  addManyEntries,
  countDecryptions,
  phoneWithVault,
  setUpVault,
  syncedPhone,
} from '../../../../../test/support/vault';
import { excerptOf, holdsEvery, termsOf } from './matching';
import { searchEntries } from './searchEntries';

const content = { title: 'Sunday', text: richTextOf('I didn’t go to the Café (again).') };

async function search({ vault }, typed, { stopsAtFirst = false } = {}) {
  const reports = [];
  const stop = new AbortController();
  await searchEntries(vault, termsOf(typed), stop.signal, (findings) => {
    reports.push(findings);
    if (stopsAtFirst) stop.abort();
  });
  return reports;
}

test.each(['cafe', 'CAFÉ', "didn't", ' café  sunday ', '(again', '“sunday”'])(
  '%j finds the entry',
  (typed) => {
    expect(holdsEvery(content, termsOf(typed))).toBe(true);
  },
);

test.each(['cafe monday', '.*', 'paragraph'])('%j does not', (typed) => {
  expect(holdsEvery(content, termsOf(typed))).toBe(false);
});

test('an excerpt starts a few words before the one that was found', () => {
  const excerpt = excerptOf('one two three four five six Café eight', ['cafe']);

  expect(excerpt).toEqual({ before: '…three four five six ', found: 'Café', after: ' eight' });
});

test('in an excerpt, lines with no full stop do not run together', () => {
  const { after } = excerptOf('It rained.\nWhat helped\nTea \n\nSam\n');

  expect(after).toBe('It rained. What helped · Tea · Sam');
});

test('results come as they are found, newest first', async () => {
  const phone = await phoneWithVault();
  await addManyEntries(phone, 120);

  const reports = await search(phone, '19');

  const titles = reports.map(({ found }) => found.map((entry) => entry.content.title).join());
  expect(titles).toEqual(['Entry 19', 'Entry 19,Entry 119', 'Entry 19,Entry 119']);
});

test('a search that is called off stops decrypting', async () => {
  const phone = await phoneWithVault();
  await addManyEntries(phone, 200);
  const decryptions = countDecryptions(phone);

  await search(phone, 'entry', { stopsAtFirst: true });

  expect(decryptions()).toBeLessThanOrEqual(100);
});

test('a search counts the entries that it could not open', async () => {
  const first = await phoneWithVault();
  await addEntry(first, { text: 'walk' });
  await first.sync();
  const second = await setUpVault(await syncedPhone(first));

  expect(await search(second, 'walk')).toEqual([{ found: [], unreadable: 1, isFinished: true }]);
});
