import { expect, test } from 'vitest';
import { momentForInsight } from './momentForInsight';

const OFFERS = [
  [{ kind: 'timeOfDay', direction: 'harder', partOfDay: 'Mornings' }, 'First things'],
  [{ kind: 'timeOfDay', direction: 'harder', partOfDay: 'Evenings and nights' }, 'What it took'],
  [{ kind: 'trend', direction: 'harder' }, 'A smaller day'],
  [{ kind: 'tag', direction: 'harder' }, 'A good host'],
  [{ kind: 'tag', direction: 'lighter' }, 'Let it count'],
];

test.each(OFFERS)('%j offers “%s”', (insight, title) => {
  expect(momentForInsight(insight, true).title).toBe(title);
});

test('without a subscription, every card offers grounding', () => {
  const categories = OFFERS.map(([insight]) => momentForInsight(insight, false).category);

  expect(new Set(categories)).toEqual(new Set(['grounding']));
});
