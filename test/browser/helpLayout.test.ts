import { expect, test } from '@playwright/test';
import { openApp, press, signUp } from './steps.ts';

test.use({ viewport: { width: 320, height: 480 } });

test('on the smallest phone, the answer “No” needs no scrolling', async ({ page }) => {
  await openApp(page);

  await press(page, 'Need help now');

  await expect(page.getByRole('button', { name: 'No', exact: true })).toBeInViewport({ ratio: 1 });
});

test('on the smallest phone, the emergency button needs no scrolling', async ({ page }) => {
  await openApp(page);

  await press(page, 'Need help now');
  await press(page, 'No');

  await expect(page.getByRole('button', { name: 'Call 911', exact: true })).toBeInViewport({
    ratio: 1,
  });
});

test('in a cramped chat, an unanswered message shows its way to a person', async ({ page }) => {
  await signUp(page);
  await press(page, 'Guide', 'tab');
  await press(page, 'Agree and start');
  await page.setViewportSize({ width: 320, height: 360 });
  await page.route('**/guide/replies', (route) => route.abort());

  await page.getByLabel('Message', { exact: true }).fill('A long day, and a longer night ahead');
  await press(page, 'Send');

  await expect(page.getByRole('button', { name: 'Talk to a person' })).toBeInViewport({
    ratio: 0.9,
  });
});
