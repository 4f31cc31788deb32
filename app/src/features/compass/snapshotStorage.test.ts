import { expect, test } from 'vitest';
import { checkInAt, phoneWithValues, storeValues } from '../../../../test/support/compass';
import { bodiesOn, syncAll, twoPhones } from '../../../../test/support/twoPhones';
import { shiftDay } from '../../dates';
import { listWeekPage } from './snapshotStorage';
import { chooseStep, markStep } from './step/stepStorage';

const step = { valueId: 'value-2', text: 'Sit in the sun', isDone: false };

test('two offline phones that each check in end with one snapshot, both notes and the step', async () => {
  const [phone, tablet] = await twoPhones();
  await storeValues(phone, ['Kindness', 'Family', 'Rest']);
  await syncAll(phone, tablet);
  await checkInAt(phone, '2027-01-05T09:00', [1, 1, 1], 'On the phone');
  await chooseStep(
    tablet.db,
    await checkInAt(tablet, '2027-01-07T09:00', [5, 5, 5], 'On the tablet'),
    step,
  );

  await syncAll(phone, tablet);

  const snapshots = await bodiesOn(phone, 'compass_snapshots');
  expect(snapshots).toMatchObject([{ note: 'On the phone\n\nOn the tablet', step }]);
  expect(await bodiesOn(tablet, 'compass_snapshots')).toEqual(snapshots);
});

test('saving over a check-in that arrived meanwhile keeps its note', async () => {
  const phone = await phoneWithValues();
  await checkInAt(phone, '2027-01-08T09:00', [1, 1, 1], 'Theirs');

  await checkInAt(phone, '2027-01-08T09:01', [2, 2, 2], 'Mine');

  expect(await bodiesOn(phone, 'compass_snapshots')).toMatchObject([{ note: 'Mine\n\nTheirs' }]);
});

test('a step that was ticked by mistake can be unticked', async () => {
  const phone = await phoneWithValues();
  const weekStart = await checkInAt(phone, '2027-01-08T09:00');
  await chooseStep(phone.db, weekStart, { ...step, isDone: true });

  await markStep(phone.db, weekStart, false);

  expect(await bodiesOn(phone, 'compass_snapshots')).toMatchObject([{ step }]);
});

test('paging reaches the oldest week', async () => {
  const phone = await phoneWithValues();
  for (let week = 0; week < 60; week++) {
    await checkInAt(phone, `${shiftDay('2025-01-06', 7 * week)}T09:00`);
  }

  const first = await listWeekPage(phone.db, null);
  const second = await listWeekPage(phone.db, first.at(-1));

  expect([first.length, second.length, second.at(-1).id]).toEqual([50, 10, '2025-01-06']);
});
