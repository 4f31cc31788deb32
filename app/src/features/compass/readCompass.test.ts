import { expect, test, vi } from 'vitest';
import { checkInAt, phoneWithValues } from '../../../../test/support/compass';
import { readCompass } from './readCompass';
import { deleteSnapshot } from './snapshotStorage';

async function checkedInAt(moment) {
  const phone = await phoneWithValues();
  await checkInAt(phone, moment);
  return phone;
}

async function isDueAt({ db }, moment) {
  return (await readCompass(db, new Date(moment))).isDue;
}

test('a check-in is due before there has been any', async () => {
  expect(await isDueAt(await phoneWithValues(), '2027-01-08T09:00')).toBe(true);
});

test('a check-in in the first minute of Monday lasts to the last minute of Sunday', async () => {
  expect(await isDueAt(await checkedInAt('2027-01-04T00:00'), '2027-01-10T23:59')).toBe(false);
});

test('a check-in late on Sunday does not cover Monday', async () => {
  expect(await isDueAt(await checkedInAt('2027-01-10T23:59'), '2027-01-11T00:00')).toBe(true);
});

test('a week that holds New Year is one week', async () => {
  expect(await isDueAt(await checkedInAt('2026-12-29T09:00'), '2027-01-03T09:00')).toBe(false);
});

test('a week with an extra hour in it runs to its own Sunday midnight', async () => {
  vi.stubEnv('TZ', 'Europe/London');

  expect(await isDueAt(await checkedInAt('2026-10-19T00:00'), '2026-10-25T23:59')).toBe(false);
});

test('a week with an hour missing ends at its own Sunday midnight', async () => {
  vi.stubEnv('TZ', 'Europe/London');

  expect(await isDueAt(await checkedInAt('2027-03-22T00:00'), '2027-03-29T00:00')).toBe(true);
});

test('flying east from Monday into Sunday asks for no second check-in', async () => {
  vi.stubEnv('TZ', 'Pacific/Auckland');
  const phone = await checkedInAt('2027-01-11T08:00');

  vi.stubEnv('TZ', 'Pacific/Honolulu');

  expect(await isDueAt(phone, '2027-01-10T20:00')).toBe(false);
  expect(await isDueAt(phone, '2027-01-11T08:00')).toBe(false);
});

test('flying west from Sunday into Monday starts the new week', async () => {
  vi.stubEnv('TZ', 'Pacific/Honolulu');
  const phone = await checkedInAt('2027-01-10T08:00');

  vi.stubEnv('TZ', 'Pacific/Auckland');

  expect(await isDueAt(phone, '2027-01-11T18:00')).toBe(true);
});

test('a check-in from a phone whose clock is a year fast does not silence the prompt', async () => {
  expect(await isDueAt(await checkedInAt('2028-01-08T09:00'), '2027-01-08T09:00')).toBe(true);
});

test('a wrongly dated check-in does not hide this week’s real one', async () => {
  const phone = await checkedInAt('2028-01-08T09:00');

  await checkInAt(phone, '2027-01-08T09:00');

  expect((await readCompass(phone.db, new Date('2027-01-08T10:00'))).latest.id).toBe('2027-01-04');
});

test('deleting this week’s check-in makes it due again', async () => {
  const phone = await checkedInAt('2027-01-08T09:00');

  await deleteSnapshot(phone.db, '2027-01-04');

  expect(await isDueAt(phone, '2027-01-08T10:00')).toBe(true);
});
