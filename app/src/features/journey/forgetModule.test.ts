import { expect, test } from 'vitest';
import {
  aLibrary,
  catchUpOnLessons,
  memberOf,
  nextStepOn,
  publishTo,
  thirdsRunning,
  walk,
} from '../../../../test/support/library';
import { onboardedPhone } from '../../../../test/support/signedInPhone';
import { bodiesOn } from '../../../../test/support/twoPhones';
import { findKeptModule } from '../library/store/keptModules';
import { forgetModule } from './forgetModule';
import { changeConcerns } from './plan/planStorage';
import { readJourney } from './readJourney';

/** Walks twenty steps and redraws, then forgets the first module, which was four of them. */
async function walkAndForget() {
  const phone = await onboardedPhone();
  publishTo(phone, aLibrary());
  await catchUpOnLessons(phone);
  const { moduleId } = await nextStepOn(phone);
  await walk(phone, 20);
  await changeConcerns(phone.db, ['sleep', 'stress'], phone.clock.now());
  await forgetModule(memberOf(phone), phone.files, moduleId, phone.clock.now());
  return { phone, moduleId };
}

test('forgetting a module deletes its progress and no other’s', async () => {
  const { phone, moduleId } = await walkAndForget();
  const progress = await bodiesOn(phone, 'lesson_progress');

  expect(progress).toHaveLength(16);
  expect(progress.filter((lesson) => lesson.moduleId === moduleId)).toEqual([]);
});

test('a forgotten module leaves the phone', async () => {
  const { phone, moduleId } = await walkAndForget();

  expect(await findKeptModule(phone.db, moduleId)).toBeNull();
});

test('the Journey stops counting a forgotten module’s steps, even from before a redraw', async () => {
  const { phone } = await walkAndForget();

  expect((await readJourney(phone.db)).finishedCount).toBe(16);
});

test('the gap that a forgotten module leaves never makes three running', async () => {
  const { phone } = await walkAndForget();
  const [{ earlierSteps, steps }] = await bodiesOn(phone, 'journey_plans');

  expect(thirdsRunning([...earlierSteps, ...steps])).toEqual([]);
});
