import { expect, test } from 'vitest';
import { finishLesson } from '../../../../test/support/library';
import { onboardedPhone, signedInPhone } from '../../../../test/support/signedInPhone';
import { bodiesOn, syncAll } from '../../../../test/support/twoPhones';
import { findProgress, startLesson } from './progressStorage';

const lesson = { moduleId: 'rest', lessonId: 'rest-lamp', title: 'One lamp', framework: 'CBT' };

test('a lesson started on one phone and finished on another is one finished record', async () => {
  const first = await onboardedPhone();
  const second = await signedInPhone({ email: first.email });
  await second.sync();
  await startLesson(first.db, lesson);
  await finishLesson(second, lesson);
  await syncAll(first, second);

  expect(await bodiesOn(first, 'lesson_progress')).toMatchObject([
    { completed: { localDate: '2027-01-08' } },
  ]);
});

test('two members’ ids for the same lesson differ, so an id cannot be looked up', async () => {
  const phones = [await onboardedPhone(), await onboardedPhone()];
  for (const { db } of phones) await startLesson(db, lesson);
  const [one, other] = await Promise.all(phones.map(({ db }) => findProgress(db, 'rest-lamp')));

  expect(one.id).not.toBe(other.id);
});

test('reading a lesson again leaves the day it was first finished', async () => {
  const phone = await onboardedPhone();
  await finishLesson(phone, lesson);
  phone.clock.advance({ hours: 48 });
  await startLesson(phone.db, lesson);
  await finishLesson(phone, lesson);

  expect((await findProgress(phone.db, 'rest-lamp')).body.completed.localDate).toBe('2027-01-08');
});
