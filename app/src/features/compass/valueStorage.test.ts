import { expect, test } from 'vitest';
import { checkInAt, phoneWithValues, storeValues } from '../../../../test/support/compass';
import { trailsOf } from './history/movement';
import { findWeek, listWeeksBetween } from './snapshotStorage';
import { addValue, archiveValue, listActiveValues, rewordValue } from './valueStorage';

const FOUR = ['Kindness', 'Family', 'Rest', 'Play'];

async function labelsOn({ db }) {
  return (await listActiveValues(db)).map(({ body }) => body.label);
}

test('a value that is set aside stays in earlier check-ins', async () => {
  const phone = await phoneWithValues(FOUR);
  const weekStart = await checkInAt(phone, '2027-01-08T09:00');

  await archiveValue(phone.db, 'value-1');

  expect(await labelsOn(phone)).toEqual(['Kindness', 'Rest', 'Play']);
  expect((await findWeek(phone.db, weekStart)).placed.map(({ label }) => label)).toEqual(FOUR);
});

test('adding a value that was set aside brings the same one back', async () => {
  const { db } = await phoneWithValues(FOUR);
  await archiveValue(db, 'value-1');

  await addValue(db, 'new', ' family ');

  expect((await listActiveValues(db)).at(-1)).toMatchObject({
    id: 'value-1',
    body: { label: 'Family' },
  });
});

test('a third value cannot be set aside', async () => {
  const { db } = await phoneWithValues();

  await expect(archiveValue(db, 'value-0')).rejects.toThrow('needs three values');
});

test('an eighth value is refused', async () => {
  const { db } = await phoneWithValues([...'ABCDEFG']);

  await expect(addValue(db, 'new', 'H')).rejects.toThrow('holds seven values');
});

test.each([
  ['  ', 'Give this value a name.'],
  ['x'.repeat(31), '30 characters'],
  ['REST', 'already have'],
])('rewording a value as “%s” is refused', async (typed, message) => {
  const { db } = await phoneWithValues();
  const [kindness] = await listActiveValues(db);

  await expect(rewordValue(db, kindness, typed)).rejects.toThrow(message);
});

test('a value that two phones each added is listed once', async () => {
  const phone = await phoneWithValues([...FOUR, 'family ']);

  expect(await labelsOn(phone)).toEqual(FOUR);
});

test('setting a repeated value aside leaves no twin behind', async () => {
  const phone = await phoneWithValues([...FOUR, 'family']);

  await archiveValue(phone.db, 'value-1');

  expect(await labelsOn(phone)).toEqual(['Kindness', 'Rest', 'Play']);
});

test('rewording a repeated value leaves no twin behind', async () => {
  const phone = await phoneWithValues([...FOUR, 'family']);
  const [, family] = await listActiveValues(phone.db);

  await rewordValue(phone.db, family, 'My sisters');

  expect(await labelsOn(phone)).toEqual(['Kindness', 'My sisters', 'Rest', 'Play']);
});

test('a repeated value has one history, whichever record each check-in named', async () => {
  const phone = await phoneWithValues(['Rest']);
  await checkInAt(phone, '2027-01-01T09:00', [5]);
  await storeValues(phone, ['Rest'], 'another-phone');
  await checkInAt(phone, '2027-01-08T09:00', [2]);

  const trails = trailsOf(await listWeeksBetween(phone.db, '2027-01-01', '2027-01-31'));

  expect(trails).toMatchObject([{ label: 'Rest', stops: [{ ring: 5 }, { ring: 2 }] }]);
});
