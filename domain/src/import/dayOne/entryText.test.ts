import { expect, test } from 'vitest';
import { plainTextOf } from '../../vault/richText.ts';
import { journalOf, read } from '../testFiles.ts';

async function entryFrom(record) {
  const [{ title, text }] = (await read(journalOf(record))).entries;
  return { title, blocks: text.content, words: plainTextOf(text) };
}

function paragraph(text) {
  return { type: 'paragraph', content: [{ type: 'text', text }] };
}

test('only a leading heading is the title', async () => {
  expect(await entryFrom({ text: '# A **good** day\\!\n## Morning' })).toMatchObject({
    title: 'A good day!',
    blocks: [{ type: 'heading', attrs: { level: 2 } }],
  });
});

test('emphasis becomes marks, without the Mac’s zero-width spaces', async () => {
  const { blocks } = await entryFrom({ text: '\u200B***Yes\\.***\u200B ~~no~~' });

  expect(blocks[0].content).toEqual([
    { type: 'text', text: 'Yes.', marks: [{ type: 'italic' }, { type: 'bold' }] },
    { type: 'text', text: ' ' },
    { type: 'text', text: 'no', marks: [{ type: 'strike' }] },
  ]);
});

test('lists and quotes keep their nesting', async () => {
  const { blocks } = await entryFrom({ text: '3. Rest\n   > Breathe' });
  const item = [paragraph('Rest'), { type: 'blockquote', content: [paragraph('Breathe')] }];

  expect(blocks).toEqual([
    { type: 'orderedList', attrs: { start: 3 }, content: [{ type: 'listItem', content: item }] },
  ]);
});

test.each([
  ['', { type: 'paragraph' }],
  ['>', { type: 'blockquote', content: [{ type: 'paragraph' }] }],
  ['-', { type: 'bulletList', content: [{ type: 'listItem', content: [{ type: 'paragraph' }] }] }],
])('%j gets the empty paragraph that the editor needs', async (text, block) => {
  expect((await entryFrom({ text })).blocks).toEqual([block]);
});

test.each([
  [String.raw`Fine\. \(Mostly\) C:\notes`, String.raw`Fine. (Mostly) C:\notes`],
  ['One\nTwo', 'One\nTwo'],
  ['`a\\.b`\n```\necho hi\\!\n```', 'a.b\necho hi!'],
  ['[Read this](https://example\\.com/é)', 'Read this (https://example.com/é)'],
  ['[https://example.com](https://example.com)', 'https://example.com'],
  ['<https://example\\.com>', 'https://example.com'],
  ['[Tap](javascript:alert(1))', 'Tap (javascript:alert(1))'],
  ['![A cat](https://example.com/cat.png)', 'A cat (https://example.com/cat.png)'],
  ['~~~ a thought', 'a thought'],
])('%j reads as %j', async (text, words) => {
  expect((await entryFrom({ text })).words).toBe(words);
});

test.each([
  'I <3 you',
  '<script>alert(1)</script><img src="https://example.com/a.png">',
  '[mood]: tired',
  '| a |\n| - |\n| b | surplus |',
  `${'>'.repeat(150)} onwards`,
])('%j stays as written', async (text) => {
  expect((await entryFrom({ text })).words).toBe(text);
});

test('tags are kept as the last line', async () => {
  const { words } = await entryFrom({ text: 'Slept', tags: ['rest', 'good days'] });

  expect(words).toBe('Slept\nTags: rest, good days');
});

test('an entry without Markdown takes its words from its rich text', async () => {
  const contents = [
    { text: 'Monday\n', attributes: { line: { header: 1 } } },
    { text: '2 * 3 ' },
    { text: '* 4', attributes: { bold: true } },
    { embeddedObjects: [{ type: 'photo', identifier: 'A' }] },
    { text: 'After' },
  ];

  expect(await entryFrom({ richText: JSON.stringify({ contents }) })).toMatchObject({
    title: 'Monday',
    words: '2 * 3 * 4\nAfter',
  });
});

test('rich text that will not parse is reported', async () => {
  const { problems } = await read(journalOf({ richText: '{"contents":' }));

  expect(problems).toMatchObject([{ reason: expect.stringContaining('text was left out') }]);
});
