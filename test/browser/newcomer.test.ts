import { expect, test } from '@playwright/test';
import { logMood, press, signUp } from './steps.ts';

async function writeToGuide(page, message) {
  await press(page, 'Guide', 'tab');
  await press(page, 'Agree and start');
  await page.getByRole('textbox', { name: 'Message' }).fill(message);
  await press(page, 'Send');
}

test.beforeEach(({ page }) => signUp(page));

test('a newcomer logs moods and reads an insight beside a drawn chart', async ({ page }) => {
  for (let round = 0; round < 3; round++) {
    await logMood(page, 'Low', 'work');
    await logMood(page, 'Good', 'friends');
  }

  await press(page, /Mood timeline/);

  await expect(page.getByText(/tagged “work” looked harder/)).toBeVisible();
  await expect(page.locator('canvas')).toBeVisible();
});

test('a newcomer gets a streamed reply from the guide', async ({ page }) => {
  await writeToGuide(page, 'It has been a long week.');

  await expect(page.getByText(/stand-in for the guide/).first()).toBeInViewport();
});

test('the end of a reply stays in view when the keyboard takes its room', async ({ page }) => {
  const endOfReply = page.getByRole('button', { name: 'Report this reply' });
  await writeToGuide(page, 'It has been a long week. '.repeat(30));
  await expect(endOfReply).toBeInViewport();

  await page.setViewportSize({ width: 390, height: 400 });

  await expect(endOfReply).toBeInViewport();
});
