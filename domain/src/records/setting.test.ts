import { expect, test } from 'vitest';
import { privateChoiceWins, setting } from './setting.ts';

const agreement = { agreedAt: '2027-01-04T09:00:00.000Z', wording: 1 };

test.each([
  ['pausing memory', { name: 'memoryPaused', value: true }],
  ['withdrawing from the guide', { name: 'guideConsent', value: null }],
  ['withdrawing health data', { name: 'healthDataConsent', value: null }],
])('%s wins a conflict', (_choice, local) => {
  expect(privateChoiceWins(local)).toEqual({ keep: 'body', body: local });
});

test.each([
  ['resuming memory', { name: 'memoryPaused', value: false }],
  ['giving consent', { name: 'healthDataConsent', value: agreement }],
  ['clearing a reminder', { name: 'compassReminder', value: null }],
])('%s gives way to the server', (_choice, local) => {
  expect(privateChoiceWins(local)).toEqual({ keep: 'server' });
});

test('a value must suit its setting', () => {
  expect(setting.safeParse({ name: 'theme', value: 'dark' }).success).toBe(true);
  expect(setting.safeParse({ name: 'regionCode', value: 'dark' }).success).toBe(false);
});

test('consent to the guide names the provider', () => {
  const named = { ...agreement, provider: 'Example AI' };

  expect(setting.safeParse({ name: 'guideConsent', value: named }).success).toBe(true);
  expect(setting.safeParse({ name: 'guideConsent', value: agreement }).success).toBe(false);
});
