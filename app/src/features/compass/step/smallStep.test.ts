import { MAX_STEP_LENGTH } from '@self-care/domain/records/compassSnapshot';
import { expect, test } from 'vitest';
import { COMMON_VALUES } from '../values/commonValues';
import { furthestOut, isStepCurrent, suggestSteps } from './smallStep';
import { ideasForAnyValue } from './stepIdeas';

const [THIS_WEEK, NEXT_WEEK] = ['2027-01-04', '2027-01-11'];

test('two values that are equally far out take turns', () => {
  const placed = [
    { label: 'Rest', ring: 4 },
    { label: 'Art', ring: 1 },
    { label: 'Play', ring: 4 },
  ];

  const offered = [THIS_WEEK, NEXT_WEEK].map((week) => furthestOut(placed, week).label);

  expect(offered.sort()).toEqual(['Play', 'Rest']);
});

test('each common value has ideas that were written for it', () => {
  const generic = COMMON_VALUES.filter((label) =>
    suggestSteps(label, THIS_WEEK).some((idea) => ideasForAnyValue(label).includes(idea)),
  );

  expect(generic).toEqual([]);
});

test('a value in the member’s own words gets the ideas of a word in it', () => {
  expect(suggestSteps('Time with old FRIENDS', THIS_WEEK)).toEqual(
    suggestSteps('Friendship', THIS_WEEK),
  );
});

test('part of a word does not choose the ideas', () => {
  expect(suggestSteps('Forests', THIS_WEEK)[0]).toContain('“Forests”');
});

test('next week brings three other ideas', () => {
  const ideas = [THIS_WEEK, NEXT_WEEK].flatMap((week) => suggestSteps('Rest', week));

  expect(new Set(ideas).size).toBe(6);
});

test('an idea that names the longest value can still be saved', () => {
  const lengths = ideasForAnyValue('x'.repeat(30)).map((idea) => idea.length);

  expect(Math.max(...lengths)).toBeLessThanOrEqual(MAX_STEP_LENGTH);
});

test.each([
  ['2027-01-11', true],
  ['2027-01-16', true],
  ['2027-01-17', false],
])('on %s, whether a step from Sunday the 10th is on Today is %s', (today, isCurrent) => {
  expect(isStepCurrent('2027-01-10', today)).toBe(isCurrent);
});
