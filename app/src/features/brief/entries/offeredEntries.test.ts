import { blankContent } from '@self-care/domain/vault/entryContent';
import { expect, test } from 'vitest';
import { PAST_WEEK } from '../../../../../test/support/brief';
import {
  addEntry,
  addManyEntries,
  countDecryptions,
  phoneWithVault,
  recoveredPhone,
} from '../../../../../test/support/vault';
import { createLessonWriter } from '../../vault/entries/lessonWriter';
import { addEntries } from '../../vault/entries/writeEntries';
import { listOfferedPage } from './offeredEntries';

const PAST_YEAR = { from: '2026-01-09', to: '2027-01-08' };

async function titlesOffered({ vault }, kind, range = PAST_WEEK) {
  return (await listOfferedPage(vault, range, kind, null)).map(({ content }) => content.title);
}

function writeInLesson({ vault }, type, title) {
  const answers = [{ label: 'What happened?', text: 'A lot' }];
  return createLessonWriter(vault, 'a-lesson', null)({ type, title, answers });
}

test('a letter is not offered among journal entries', async () => {
  const phone = await phoneWithVault();
  await addEntry(phone, { type: 'letter', title: 'Dear Dad', text: 'Why?' });
  await addEntry(phone, { title: 'Tuesday' });

  expect(await titlesOffered(phone, 'journal')).toEqual(['Tuesday']);
});

test('a letter written in a lesson is not offered among exercise answers', async () => {
  const phone = await phoneWithVault();
  await writeInLesson(phone, 'letter', 'To my younger self');
  await writeInLesson(phone, 'journal', 'A thought record');

  expect(await titlesOffered(phone, 'exercise')).toEqual(['A thought record']);
});

test('a voice memo is offered only if words were written with it', async () => {
  const phone = await phoneWithVault();
  await addEntry(phone, { type: 'voice', title: 'Only spoken' });
  await addEntry(phone, { type: 'voice', title: 'Also written', text: 'After the call' });

  expect(await titlesOffered(phone, 'journal')).toEqual(['Also written']);
});

test('an entry goes by the date where it was written, from UTC+14 to UTC−12', async () => {
  const phone = await phoneWithVault();
  const moments = [
    '2027-01-01T23:59-12:00',
    '2027-01-02T00:00+14:00',
    '2027-01-08T23:59-12:00',
    '2027-01-09T00:00+14:00',
  ];
  const entries = moments.map((moment) => {
    const stamp = { localDate: moment.slice(0, 10), localTime: moment.slice(11, 16) };
    const content = { ...blankContent('journal', stamp), title: stamp.localDate };
    return { id: phone.random.id(), content, createdAt: new Date(moment) };
  });
  await addEntries(phone.vault, entries);

  expect(await titlesOffered(phone, 'journal')).toEqual(['2027-01-08', '2027-01-02']);
});

test('a new phone decrypts only the week that is listed, and a day on either side', async () => {
  const first = await phoneWithVault();
  await addManyEntries(first, 120);
  const phone = await recoveredPhone(first);
  const decryptions = countDecryptions(phone);

  await titlesOffered(phone, 'journal', { from: '2026-11-02', to: '2026-11-08' });

  expect(decryptions()).toBe(9);
});

test('pages that letters have thinned still hold every entry once', async () => {
  const phone = await phoneWithVault();
  await addManyEntries(phone, 70);
  await addEntry(phone, { type: 'letter', text: 'Dear Dad' });

  const first = await listOfferedPage(phone.vault, PAST_YEAR, 'journal', null);
  const second = await listOfferedPage(phone.vault, PAST_YEAR, 'journal', first.at(-1));

  expect([first.length, second.length]).toEqual([50, 20]);
  expect(second[0].content.title).toBe('Entry 51');
});

test('an answer is found behind more than a page of journal entries', async () => {
  const phone = await phoneWithVault();
  await addManyEntries(phone, 120);
  phone.clock.setTo('2026-02-01T09:00');
  await writeInLesson(phone, 'journal', 'A thought record');

  expect(await titlesOffered(phone, 'exercise', PAST_YEAR)).toEqual(['A thought record']);
});
