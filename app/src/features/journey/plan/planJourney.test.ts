import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  aLibrary,
  aModule,
  FRAMEWORK_NAMES,
  thirdsRunning,
} from '../../../../../test/support/library';
import { planJourney } from './planJourney';

const idsOf = (steps) => steps.map(({ lessonId }) => lessonId);
const modulesOf = (steps) => [...new Set(steps.map(({ moduleId }) => moduleId))];

function plan({ library = aLibrary(), concerns = ['sleep'], oldPath = [], finished = [] } = {}) {
  const modules = library.map((each) => ({ ...each, lessonIds: each.lessons.map(({ id }) => id) }));
  return planJourney(oldPath, { modules, concerns, finished: new Set(finished) });
}

test('the concerns take turns, in the order they were chosen', () => {
  const steps = plan({ concerns: ['anxiety', 'sleep', 'stress'] });

  expect(steps.slice(0, 6).map(({ concern }) => concern)).toEqual([
    'anxiety',
    'anxiety',
    'sleep',
    'sleep',
    'stress',
    'stress',
  ]);
});

test('a module that is mainly for the concern comes before one that touches on it', () => {
  const library = [
    aModule('Basics', { concerns: ['stress', 'sleep'] }),
    aModule('Nights', { concerns: ['sleep'] }),
  ];

  expect(plan({ library })[0].moduleId).toBe('nights');
});

test('a framework with nothing for the concern still appears, for balance', () => {
  const library = aLibrary().filter(({ id }) => id !== 'sleep-ipt');

  expect(plan({ library })).toContainEqual(
    expect.objectContaining({ framework: 'IPT', concern: null }),
  );
});

test('level 1 comes before level 2, even where level 2 fits more closely', () => {
  const library = [
    aModule('Deeper', { level: 2, concerns: ['sleep'] }),
    aModule('Basics', { concerns: ['stress', 'sleep'] }),
    ...aLibrary(['Stress']),
  ];
  const cbt = plan({ library }).filter(({ framework }) => framework === 'CBT');

  expect(modulesOf(cbt).slice(0, 2)).toEqual(['basics', 'deeper']);
});

test('a framework never opens at level 2', () => {
  const library = [aModule('Deeper', { level: 2, concerns: ['sleep'] }), ...aLibrary(['Stress'])];

  expect(plan({ library }).find(({ framework }) => framework === 'CBT').moduleId).toBe(
    'stress-cbt',
  );
});

test('long modules do not crowd a framework out', () => {
  const lessonsOf = (id) => Array.from({ length: 12 }, (_, number) => ({ id: `${id}-${number}` }));
  const library = aLibrary().map((module) => ({ ...module, lessons: lessonsOf(module.id) }));

  expect(new Set(plan({ library }).map(({ framework }) => framework))).toEqual(
    new Set(FRAMEWORK_NAMES),
  );
});

test('a lesson finished in the Library is not planned again', () => {
  expect(idsOf(plan({ finished: ['sleep-cbt-2'] })).slice(0, 2)).toEqual([
    'sleep-cbt-1',
    'sleep-cbt-3',
  ]);
});

test('a module that was begun is carried on before its equals', () => {
  expect(plan({ finished: ['sleep-ipt-1'] })[0].lessonId).toBe('sleep-ipt-2');
});

test('steps finished in any order are all kept, and never fall three running', () => {
  const oldPath = plan();

  fc.assert(
    fc.property(fc.subarray(idsOf(oldPath)), (finished) => {
      const path = plan({ concerns: ['stress'], oldPath, finished });

      expect(idsOf(path).filter((id) => finished.includes(id))).toEqual(finished);
      expect(thirdsRunning(path)).toEqual([]);
    }),
    { seed: 5, numRuns: 300 },
  );
});

test('with one framework left, the path ends rather than run to three', () => {
  expect(plan({ library: [aModule('Only')] })).toHaveLength(2);
});
