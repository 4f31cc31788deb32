import { expect, test } from 'vitest';
import { weighSetting } from './settingRules';

const EARLIER = '2025-02-03T10:00:00.000Z';
const LATER = '2027-01-08T10:00:00.000Z';
const TODAY = { wording: 2, provider: 'Test AI' };

const given = (agreedAt, changes) => ({ agreedAt, ...TODAY, ...changes });
const weigh = (name, value, held) => weighSetting({ name, value }, { [name]: held }, TODAY);

test.each([
  ['never given here', given(EARLIER), undefined, 'askToAgree'],
  ['withdrawn here', given(EARLIER), null, 'askToAgree'],
  [
    'held here for a past provider',
    given(LATER),
    given(EARLIER, { provider: 'Old' }),
    'askToAgree',
  ],
  ['for another provider', given(EARLIER, { provider: 'Old' }), undefined, 'lapsed'],
  ['to other words', given(EARLIER, { wording: 1 }), undefined, 'lapsed'],
  ['to other words than the one held here', given(EARLIER, { wording: 1 }), given(LATER), 'lapsed'],
  ['older than the same one here', given(EARLIER), given(LATER), 'restore'],
  ['newer than the same one here', given(LATER), given(EARLIER), 'leave'],
  ['withdrawn in the file', null, undefined, 'restore'],
  ['withdrawn in the file and given here', null, given(LATER), 'askWhich'],
])('a guide consent that is %s', (_, inFile, held, verdict) => {
  expect(weigh('guideConsent', inFile, held)).toBe(verdict);
});

test.each([
  ['disclaimer', undefined],
  ['healthDataConsent', undefined],
  ['healthDataConsent', null],
])('a file does not give %s to an account where it is %s', (name, held) => {
  expect(weigh(name, { agreedAt: EARLIER, wording: 1 }, held)).toBe('lapsed');
});

test('the earlier date of onboarding stands', () => {
  expect(weigh('onboardedAt', EARLIER, LATER)).toBe('restore');
  expect(weigh('onboardedAt', LATER, EARLIER)).toBe('leave');
});

test('the secret behind an account’s ids is never replaced', () => {
  expect(weigh('idSecret', 'from the file', 'ours')).toBe('leave');
});
