import { expect, test } from 'vitest';
import { openAttempt } from './attempt';

const answered = (label, text) => ({
  localDate: '2027-01-08',
  answers: [{ label, text }],
});

test('the latest answers go back in the form, with older ones beneath', () => {
  const [latest, older] = [answered('Who?', 'Mum'), answered('Who?', 'Sam')];

  expect(openAttempt(['Who?'], [latest, older])).toEqual({
    texts: ['Mum'],
    resumed: latest,
    past: [older],
  });
});

test('an exercise that has gained a question starts a new entry, and shows the old one', () => {
  const old = answered('Who?', 'Mum');

  expect(openAttempt(['Who?', 'When?'], [old])).toEqual({
    texts: ['', ''],
    resumed: null,
    past: [old],
  });
});

test('an entry whose answers were all cleared is not shown', () => {
  expect(openAttempt(['When?'], [answered('Who?', ' ')]).past).toEqual([]);
});
