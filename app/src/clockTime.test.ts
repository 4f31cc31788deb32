import { expect, test } from 'vitest';
import { formatTime, readTypedTime } from './clockTime';

test.each([
  '21:30',
  '21.30',
  '2130',
  '21h30',
  ' 9:30 pm ',
  '9:30PM',
  '9.30 p.m.',
  '9:30\u202fPM',
  '930p',
])('%j is half past nine at night', (typed) => {
  expect(readTypedTime(typed, true)).toEqual({ localTime: '21:30' });
});

test.each([
  ['00:19', '12:19 am'],
  ['12:00', '12:00 pm'],
])('%s and %s are the same time', (localTime, shown) => {
  expect(formatTime(localTime, false)).toBe(shown);
  expect(readTypedTime(shown, false)).toEqual({ localTime });
});

test('on a twelve-hour phone, a bare 9:30 is asked about', () => {
  expect(readTypedTime('9:30', false)).toEqual({ problem: 'Add am or pm.' });
});

test.each(['', '24:00', '9:60', '13 pm', 'teatime'])('%j gets an example of a time', (typed) => {
  expect(readTypedTime(typed, true)).toEqual({ problem: 'Enter a time like 21:30.' });
});
