import { expect, test } from '@playwright/test';
import { acceptDisclaimer, openApp, press, signUp } from './steps.ts';

/** What a keyboard leaves of the smallest phone. */
const ABOVE_THE_KEYBOARD = { width: 320, height: 310 };

/** It spares no heading, so it is harder on a layout than a phone's own 200%. */
function doubleInSize(texts) {
  for (const text of texts) {
    const { fontSize, lineHeight } = getComputedStyle(text);
    text.style.fontSize = `calc(2 * ${fontSize})`;
    text.style.lineHeight = `calc(2 * ${lineHeight})`;
  }
}

function listCutLabels(texts) {
  function isCut(text) {
    const { left, right } = text.getBoundingClientRect();
    return left < 0 || right > innerWidth || text.scrollWidth > text.clientWidth + 1;
  }
  return texts.filter(isCut).map((text) => text.textContent);
}

test('at twice the text size with the keyboard open, Save is in view and no label is cut', async ({
  page,
}) => {
  await signUp(page);
  await press(page, 'Low');
  await press(page, /Add tags or a note/);
  await page.getByLabel('Note', { exact: true }).fill('A long day');
  const texts = page.locator('[dir=auto]:visible');

  await page.setViewportSize(ABOVE_THE_KEYBOARD);
  await texts.evaluateAll(doubleInSize);

  await expect(page.getByRole('button', { name: 'Save mood' })).toBeInViewport({ ratio: 1 });
  expect(await texts.evaluateAll(listCutLabels)).toEqual([]);
});

test('with the keyboard open, an error scrolls out from under the footer', async ({ page }) => {
  await openApp(page);
  await acceptDisclaimer(page);
  await page.setViewportSize(ABOVE_THE_KEYBOARD);

  await press(page, 'Email me a code');

  await expect(page.getByRole('alert')).toBeInViewport({ ratio: 1 });
});
