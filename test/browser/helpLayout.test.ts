import { expect, test } from '@playwright/test';
import { openApp, press } from './steps.ts';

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
