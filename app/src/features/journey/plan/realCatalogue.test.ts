import { concern, MAX_CONCERNS } from '@self-care/domain/concerns';
import { expect, test } from 'vitest';
import { memberOf, thirdsRunning } from '../../../../../test/support/library';
import { signedInPhone } from '../../../../../test/support/signedInPhone';
import { refreshCatalogue } from '../../library/store/catalogue';
import { planJourney } from './planJourney';
import { readSituation } from './planStorage';

const phone = await signedInPhone();
await refreshCatalogue(memberOf(phone));
const { modules } = await readSituation(phone.db, []);

/** Every choice that begins with these, in every order. */
function choicesFrom(chosen) {
  if (chosen.length === MAX_CONCERNS) return [chosen];
  const others = concern.options.filter((each) => !chosen.includes(each));
  return [chosen, ...others.flatMap((next) => choicesFrom([...chosen, next]))];
}

const idsOf = (steps) => steps.map(({ lessonId }) => lessonId);

function plan(concerns, oldPath = [], finishedCount = oldPath.length) {
  const finished = new Set(idsOf(oldPath.slice(0, finishedCount)));
  return planJourney(oldPath, { modules, concerns, finished });
}

function walkToTheEnd(concerns, path = []) {
  const grown = plan(concerns, path);
  return grown.length === path.length ? path : walkToTheEnd(concerns, grown);
}

const everyChoice = choicesFrom([]);
const choicesWhere = (isFaulty) => everyChoice.filter((choice) => isFaulty(plan(choice), choice));
const wellCovered = concern.options.filter(
  (each) => modules.filter(({ concerns }) => concerns.includes(each)).length >= 4,
);

test('no choice of concerns gives three steps running from one framework', () => {
  expect(choicesWhere((steps) => thirdsRunning(steps).length > 0)).toEqual([]);
});

test('nor does regenerating at any step, for other concerns', () => {
  let turn = 0;
  const nextChoice = () => everyChoice[turn++ % everyChoice.length];
  const breaksRule = (steps) =>
    steps.some((_, at) => thirdsRunning(plan(nextChoice(), steps, at + 1)).length > 0);

  expect(choicesWhere(breaksRule)).toEqual([]);
});

test('every first plan draws on all five frameworks', () => {
  expect(
    choicesWhere((steps) => new Set(steps.map(({ framework }) => framework)).size < 5),
  ).toEqual([]);
});

test('every first plan is about thirty steps long', () => {
  expect(choicesWhere((steps) => Math.abs(steps.length - 30) > 6)).toEqual([]);
});

test('every first plan is all level 1', () => {
  const levelOf = (step) => modules.find(({ id }) => id === step.moduleId).level;

  expect(choicesWhere((steps) => steps.some((step) => levelOf(step) > 1))).toEqual([]);
});

test.each(wellCovered)('someone who chose %s meets it first and mostly', (chosen) => {
  const steps = plan([chosen]);

  expect(steps[0].concern).toBe(chosen);
  expect(steps.filter((step) => step.concern === chosen).length).toBeGreaterThan(steps.length / 2);
});

test.each(wellCovered)('the first ten steps for %s are plainly its own', (chosen) => {
  const firstTenFor = (each) => new Set(idsOf(plan([each]).slice(0, 10)));

  for (const other of wellCovered.filter((each) => each !== chosen)) {
    expect(firstTenFor(chosen).intersection(firstTenFor(other)).size).toBeLessThanOrEqual(4);
  }
});

test('a path that is walked to its end keeps each module’s lessons in order, once each', () => {
  const path = walkToTheEnd(['sleep', 'anxiety']);

  for (const { id, lessonIds } of modules) {
    const planned = idsOf(path.filter(({ moduleId }) => moduleId === id));
    expect(planned).toEqual(lessonIds.slice(0, planned.length));
  }
});

test('a path that is walked to its end never runs to three', () => {
  const path = walkToTheEnd([]);

  expect(path.length).toBeGreaterThan(plan([]).length);
  expect(thirdsRunning(path)).toEqual([]);
});
