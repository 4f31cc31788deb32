import { expect, test } from '@playwright/test';
import { richTextOf } from '../../domain/src/vault/richText.ts';
import { openEditor } from './editor/openEditor.ts';

const node = (type, ...content) => ({ type, content });
const text = (words) => ({ type: 'text', text: words });
const marked = (type, words) => ({ ...text(words), marks: [{ type }] });
const paragraph = (words) => node('paragraph', text(words));
const item = (words) => node('listItem', paragraph(words));

const EVERY_KIND = [
  { ...node('heading', text('A hard week')), attrs: { level: 2 } },
  node(
    'paragraph',
    ...['bold', 'italic', 'underline', 'strike'].map((mark) => marked(mark, mark)),
    { type: 'hardBreak' },
    text('It\'s "fine" \\ `${x}` </script> <3 &amp;  two spaces 👩‍👧 مرحبا'),
  ),
  { type: 'paragraph' },
  node('blockquote', paragraph('What she said')),
  node('bulletList', node('listItem', paragraph('Outer'), node('bulletList', item('Inner')))),
  { ...node('orderedList', item('Third')), attrs: { start: 3, type: null } },
];

async function typeAtEnd(field, words) {
  await field.locator('p').last().click();
  await field.pressSequentially(words);
}

test('the page takes a stored document and returns it unchanged, but for what is typed', async ({
  page,
}) => {
  const { field, latest } = await openEditor(page, node('doc', ...EVERY_KIND, paragraph('End')));

  await typeAtEnd(field, '.');

  await expect.poll(latest).toEqual(node('doc', ...EVERY_KIND, paragraph('End.')));
});

test('opening a document is not reported as a change', async ({ page }) => {
  const { field, heard } = await openEditor(page, richTextOf('Dear me'));

  await typeAtEnd(field, ',');

  await expect.poll(heard).toEqual({ state: 'ready', changes: [richTextOf('Dear me,')] });
});

test('a document that the page cannot take fails, and is never reported as empty', async ({
  page,
}) => {
  const { heard } = await openEditor(page, node('doc', paragraph('Keep me'), paragraph('')));

  expect(await heard()).toEqual({ state: 'failed', changes: [] });
});

test('a document with no paragraph can be written in', async ({ page }) => {
  const { field, latest } = await openEditor(page, node('doc'));

  await typeAtEnd(field, 'Hello');

  await expect.poll(latest).toEqual(richTextOf('Hello'));
});

test('pasted links, pictures and code arrive as plain words', async ({ page }) => {
  const { field, latest } = await openEditor(page, richTextOf(''));

  await field.evaluate((element, html) => {
    const clipboardData = new DataTransfer();
    clipboardData.setData('text/html', html);
    element.dispatchEvent(new ClipboardEvent('paste', { clipboardData }));
  }, '<a href="about:blank">A link</a><img src="data:,"> and <code style="color:red">code</code>');

  await expect.poll(latest).toEqual(richTextOf('A link and code'));
});

test('the toolbar formats the paragraph and shows that it has', async ({ page }) => {
  const { latest } = await openEditor(page, richTextOf('Walk'));

  await page.getByRole('checkbox', { name: 'Bulleted list' }).click();

  await expect.poll(latest).toEqual(node('doc', node('bulletList', item('Walk'))));
  await expect(page.getByRole('checkbox', { name: 'Bulleted list' })).toBeChecked();
});

for (const [fate, befall] of [
  ['is ended by the system', () => window.endPage()],
  ['loads again by itself', () => window.frames[0].location.reload()],
]) {
  test(`a page that ${fate} comes back with the latest words`, async ({ page }) => {
    const { field, latest } = await openEditor(page, richTextOf('Before'));
    await typeAtEnd(field, ' and after');
    await expect.poll(latest).toEqual(richTextOf('Before and after'));

    await Promise.all([page.waitForEvent('frameattached'), page.evaluate(befall)]);

    await expect(field).toHaveText('Before and after');
  });
}

test('the cursor stays in sight when the keyboard takes half the screen', async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 800 });
  const lines = Array.from({ length: 60 }, (_, index) => `Line ${index}.`);
  const { field } = await openEditor(page, richTextOf(lines.join('\n')));
  await field.getByText('Line 18.').click();

  await page.setViewportSize({ width: 390, height: 400 });

  await expect(field.getByText('Line 18.')).toBeInViewport();
});
