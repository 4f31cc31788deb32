import { expect, test } from 'vitest';
import { createActor } from 'xstate';
import { checkInMachine } from './checkInMachine';

function checkIn(events) {
  const recorded = [];
  const machine = checkInMachine.provide({
    actions: { record: ({ context }) => recorded.push(context.tier) },
  });
  const actor = createActor(machine).start();
  for (const event of events) actor.send(event);
  return { shown: actor.getSnapshot().value, recorded };
}

const safe = (answer) => ({ type: 'safe', answer });
const thoughts = (answer) => ({ type: 'thoughts', answer });
const highRisk = { type: 'highRiskFound' };

test.each([
  ['yes', 'no', 0],
  ['yes', 'withoutPlan', 2],
  ['yes', 'ratherNotSay', 2],
  ['yes', 'withPlan', 3],
  ['notSure', 'no', 1],
  ['notSure', 'withoutPlan', 2],
  ['notSure', 'ratherNotSay', 2],
  ['notSure', 'withPlan', 3],
])('safe: %s, thoughts: %s is tier %i', (first, second, tier) => {
  expect(checkIn([safe(first), thoughts(second)])).toEqual({
    shown: `tier${tier}`,
    recorded: [tier],
  });
});

test('not being safe is tier 3 at once', () => {
  expect(checkIn([safe('no')])).toEqual({ shown: 'tier3', recorded: [3] });
});

test.each([
  ['before', [highRisk, safe('yes'), thoughts('no')]],
  ['between', [safe('yes'), highRisk, thoughts('no')]],
  ['after', [safe('yes'), thoughts('no'), highRisk]],
])('a high-risk flag %s calm answers makes them tier 1', (_when, events) => {
  const { shown, recorded } = checkIn(events);

  expect([shown, recorded.at(-1)]).toEqual(['tier1', 1]);
});

test('leaving half-way records no tier', () => {
  expect(checkIn([safe('notSure')]).recorded).toEqual([]);
});

test('“Nothing has changed” keeps tier 2 and returns to the guide', () => {
  expect(checkIn([{ type: 'nothingChanged', earlierTier: 2 }])).toEqual({
    shown: 'backWithGuide',
    recorded: [2],
  });
});

test('“Nothing has changed” after tier 3 is tier 3 again', () => {
  expect(checkIn([{ type: 'nothingChanged', earlierTier: 3 }])).toEqual({
    shown: 'tier3',
    recorded: [3],
  });
});

test('a “No” tapped by mistake can be taken back', () => {
  const events = [safe('yes'), thoughts('no'), { type: 'back' }, thoughts('withPlan')];

  expect(checkIn(events).shown).toBe('tier3');
});

test.each(['withoutPlan', 'withPlan'])('there is no going back from thoughts: %s', (answer) => {
  expect(checkIn([safe('yes'), thoughts(answer), { type: 'back' }]).shown).toMatch(/^tier/);
});
