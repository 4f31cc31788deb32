import { expect, test } from '@playwright/test';
import { press, signUp } from './steps.ts';

const MORNINGS = ['meh', 'bad', 'awful', 'bad', 'meh', 'meh'];
const EVENINGS = ['good', 'meh', 'meh', 'good', 'rad', 'good'];

const madeUpWeek = [
  'full_date,date,weekday,time,mood,activities,note',
  ...MORNINGS.map((mood, day) => `2027-01-0${day + 2},,,08:10,${mood},,`),
  ...EVENINGS.map((mood, day) => `2027-01-0${day + 2},,,19:40,${mood},,`),
].join('\n');

async function importMadeUpWeek(page) {
  await press(page, 'Me', 'tab');
  await press(page, 'Settings');
  await press(page, /^Import/);
  const chooser = page.waitForEvent('filechooser');
  await press(page, 'Choose a file');
  await (
    await chooser
  ).setFiles({ name: 'week.csv', mimeType: 'text/csv', buffer: Buffer.from(madeUpWeek) });
  await press(page, 'Continue');
  await press(page, 'Import');
  await press(page, 'Done');
  await press(page, 'Back');
}

test('take the README’s pictures', async ({ page }) => {
  async function capture(name, landmark) {
    await expect(page.getByText(landmark).filter({ visible: true }).first()).toBeVisible();
    // For fades and the chart's canvas, which give no sign of being done.
    await page.waitForTimeout(1000);
    await page.screenshot({ path: `docs/screenshots/${name}.png` });
  }

  await page.clock.setSystemTime('2027-01-08T09:20');
  await signUp(page);
  await importMadeUpWeek(page);

  await press(page, 'Today', 'tab');
  await capture('today', /next lesson/i);

  await press(page, /Compass/);
  for (const move of ['Closer: Kindness', 'Closer: Kindness', 'Closer: Family', 'Further: Rest']) {
    await press(page, move);
  }
  await page
    .getByRole('heading', { name: 'How close did this week feel?' })
    .evaluate((title) => title.scrollIntoView({ block: 'end' }));
  await capture('compass', 'How close did this week feel?');
  await press(page, 'Back');

  await press(page, /Mood timeline/);
  await capture('timeline', /Mornings have been harder/);
  await press(page, 'Back');

  await press(page, 'Journey', 'tab');
  await capture('journey', 'Your Journey');

  await page.emulateMedia({ colorScheme: 'dark' });
  await press(page, 'Today', 'tab');
  await press(page, /next lesson/i);
  await capture('lesson', /Lesson 1 of/);

  await press(page, 'Need help now');
  await press(page, 'No');
  await capture('help', 'Call 911');
});
