import { expect, test } from 'vitest';
import { createPhone } from '../../../../test/support/createPhone';
import { readSettings } from '../../db/settings';
import { openMemberDatabase } from '../account/memberDatabase';
import { changeMoodReminder } from './reminderStorage';

async function timesAfter(...changes) {
  const db = await openMemberDatabase(createPhone(), 'member');
  for (const change of changes) await changeMoodReminder(db, change);
  return (await readSettings(db)).moodReminderTimes;
}

const addSix = ['01', '02', '03', '04', '05', '06'].map((hour) => ({ to: `${hour}:00` }));

test('times are kept in the order of the day, once each', async () => {
  expect(await timesAfter({ to: '21:00' }, { to: '09:00' }, { to: '21:00' })).toEqual([
    '09:00',
    '21:00',
  ]);
});

test('removing one leaves the others', async () => {
  expect(await timesAfter({ to: '09:00' }, { to: '21:00' }, { from: '09:00' })).toEqual(['21:00']);
});

test('a seventh is refused, naming the limit', async () => {
  await expect(timesAfter(...addSix, { to: '07:00' })).rejects.toThrow('The limit is 6');
});

test('one of six can still be moved', async () => {
  expect(await timesAfter(...addSix, { from: '01:00', to: '07:00' })).toContain('07:00');
});
