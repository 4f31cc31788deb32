import { expect, test } from 'vitest';
import { safetyContact } from './safetyContact.ts';

function problemWith(phone) {
  return safetyContact.safeParse({ name: 'My sister', phone }).error?.issues[0].message;
}

test.each(['988', '+44 20 7946 0000', '(202) 555-0100', '030/555.0100'])(
  '%s is a number',
  (phone) => {
    expect(problemWith(phone)).toBeUndefined();
  },
);

test('an extension is refused, since it would be dialled as part of the number', () => {
  expect(problemWith('555 0100 ext. 2')).toBe('Use one number, without letters or an extension.');
});

test('a number needs three digits', () => {
  expect(problemWith('+1 2')).toBe('Add a number with at least three digits.');
});
