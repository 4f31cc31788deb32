import { expect, test } from 'vitest';
import {
  addManyEntries,
  countDecryptions,
  phoneWithVault,
  recoveredPhone,
  rewrite,
  syncedPhone,
  textsOn,
} from '../../../../../test/support/vault';
import { createLessonWriter } from './lessonWriter';
import { listLessonEntries } from './readEntries';

const LESSON = 'naming-a-worry';

function answering(text) {
  const answers = [
    { label: 'What happened?', text },
    { label: 'What next?', text: '' },
  ];
  return { title: 'Name one worry', type: 'journal', answers };
}

function openLesson(phone, lessonId = LESSON) {
  return createLessonWriter(phone.vault, lessonId, null);
}

test('before Vault setup, a visit’s answers become one entry, without the unanswered', async () => {
  const phone = await syncedPhone();
  const write = openLesson(phone);

  await write(answering('I froze'));
  await write(answering('I froze in the meeting'));

  expect(await textsOn(phone)).toEqual(['What happened?\nI froze in the meeting']);
});

test('an exercise left blank makes no entry', async () => {
  const phone = await syncedPhone();

  await openLesson(phone)(answering('  '));

  expect(await textsOn(phone)).toEqual([]);
});

test('a lesson finds its own answers on another phone, and no other lesson’s', async () => {
  const phone = await phoneWithVault();
  await openLesson(phone)(answering('mine'));
  await openLesson(phone, 'another-lesson')(answering('not mine'));

  const entries = await listLessonEntries((await recoveredPhone(phone)).vault, LESSON);

  expect(entries.map(({ content }) => content.lesson.answers)).toEqual([answering('mine').answers]);
});

test('after the first time, finding answers decrypts only those', async () => {
  const first = await phoneWithVault();
  await addManyEntries(first, 120);
  await openLesson(first)(answering('mine'));
  const phone = await recoveredPhone(first);
  await listLessonEntries(phone.vault, 'another-lesson');
  const decryptions = countDecryptions(phone);

  await listLessonEntries(phone.vault, LESSON);

  expect(decryptions()).toBe(1);
});

test('an edit made in the Vault survives a later save from the open lesson', async () => {
  const phone = await syncedPhone();
  const write = openLesson(phone);
  await write(answering('first'));
  const [{ id }] = await listLessonEntries(phone.vault, LESSON);
  await rewrite(phone, id, 'Edited in the Vault');

  await write(answering('second'));

  expect(await textsOn(phone)).toEqual(['Edited in the Vault', 'What happened?\nsecond']);
});
