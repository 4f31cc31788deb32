import { expect, test } from 'vitest';
import { checkInAt, phoneWithValues } from '../../../../../test/support/compass';
import { moodAt, withMoods } from '../../../../../test/support/moods';
import { finishLessonOn, logMoodsDaily, practiseOn } from '../../../../../test/support/progress';
import { chooseStep } from '../../compass/step/stepStorage';
import { monthReport } from './monthReport';
import { readMonthSummary } from './readMonthSummary';

async function decemberOn({ db }) {
  return monthReport(await readMonthSummary(db, '2026-12')).page.markup;
}

test('the report holds its own month, to the last day, and no other', async () => {
  const phone = await phoneWithValues();
  for (const day of ['2026-11-30', '2026-12-01', '2026-12-31', '2027-01-01']) {
    await finishLessonOn(phone, day, `Lesson of ${day}`);
  }

  expect((await decemberOn(phone)).match(/Lesson of [\d-]+/g)).toEqual([
    'Lesson of 2026-12-01',
    'Lesson of 2026-12-31',
  ]);
});

test('a month of moods is told in words, with no score', async () => {
  const phone = await phoneWithValues();
  await logMoodsDaily(phone, '2026-12-01', 5, 2);
  await logMoodsDaily(phone, '2026-12-20', 5, 4);

  expect((await readMonthSummary(phone.db, '2026-12')).moodWords).toBe(
    'Days ran from low (1 December) to good (24 December). The second half of the month looked lighter than the first.',
  );
});

test('four days are too few to compare the halves of a month', async () => {
  const phone = await phoneWithValues();
  await logMoodsDaily(phone, '2026-12-01', 4, 1);
  await logMoodsDaily(phone, '2026-12-20', 10, 5);

  expect(await decemberOn(phone)).not.toContain('second half');
});

test('a Moment that was repeated is listed once', async () => {
  const phone = await phoneWithValues();
  for (const day of ['01', '05', '09']) await practiseOn(phone, `2026-12-${day}`, 'three-trays');

  expect(await decemberOn(phone)).toContain('<li>Three trays (three times)</li>');
});

test('notes stay out of the report', async () => {
  const phone = await phoneWithValues();
  await withMoods([moodAt('2026-12-03 08:00', 3, { note: 'a secret' })])(phone);
  await checkInAt(phone, '2026-12-03T09:00', [], 'a secret');

  expect(await decemberOn(phone)).not.toContain('secret');
});

test('a small step is mentioned only if it was taken', async () => {
  const phone = await phoneWithValues();
  for (const [day, isDone] of [
    ['03', true],
    ['10', false],
  ]) {
    const weekStart = await checkInAt(phone, `2026-12-${day}T09:00`);
    await chooseStep(phone.db, weekStart, { valueId: 'value-0', text: `Step ${day}`, isDone });
  }

  expect((await decemberOn(phone)).match(/Step \d+/g)).toEqual(['Step 03']);
});

test('markup in a value, a tag or a step stays text', async () => {
  const typed = '<script>a & b</script>';
  const phone = await phoneWithValues([typed, 'Family', 'Rest']);
  await withMoods(Array(2).fill(moodAt('2026-12-03 08:00', 3, { tags: [typed] })))(phone);
  const weekStart = await checkInAt(phone, '2026-12-03T09:00');
  await chooseStep(phone.db, weekStart, { valueId: 'value-0', text: typed, isDone: true });

  const page = await decemberOn(phone);

  expect(page).not.toContain('<script');
  expect(page.match(/&#60;script&#62;a &#38; b/g)).toHaveLength(3);
});

test('a shorter streak after a longer one goes unmentioned', async () => {
  const phone = await phoneWithValues();
  await logMoodsDaily(phone, '2026-12-01', 14);
  await logMoodsDaily(phone, '2026-12-20', 3);

  expect((await decemberOn(phone)).match(/\w+ days in a row/g)).toEqual(['Fourteen days in a row']);
});
