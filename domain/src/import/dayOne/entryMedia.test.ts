import { expect, test } from 'vitest';
import { plainTextOf } from '../../vault/richText.ts';
import { journalOf, read, zipOf } from '../testFiles.ts';

const photos = [
  { identifier: 'A', md5: 'aaa', type: 'jpeg' },
  { identifier: 'B', md5: 'bbb', fileSize: 0 },
];

async function readWithMedia(record) {
  const media = { 'photos/aaa.jpeg': 'a', 'photos/bbb.png': 'b', 'audios/ccc.m4a': 'c' };
  const { entries, problems } = await read(zipOf({ 'J.json': journalOf(record), ...media }));
  return { ...entries[0], reasons: problems.map(({ reason }) => reason) };
}

test('a marker leaves the text, and the words around it stay apart', async () => {
  const { text } = await readWithMedia({ photos, text: 'Before![](dayone-moment://A)after' });

  expect(plainTextOf(text)).toBe('Before\nafter');
});

test('marked photos come first, and unmarked ones are kept too', async () => {
  const { media } = await readWithMedia({ photos, text: '![](dayone-moment://B)' });

  expect(media.map(({ name }) => name)).toEqual(['bbb.png', 'aaa.jpeg']);
});

test('a recording is found whatever format it claims, and keeps its length', async () => {
  const audios = [{ identifier: 'C', md5: 'ccc', format: '.mp3', duration: 900.5 }];
  const { media } = await readWithMedia({ audios, text: '![](dayone-moment:/audio/C)' });

  expect(media).toMatchObject([{ kind: 'recording', name: 'ccc.m4a', seconds: 900.5 }]);
});

test.each([
  ['record', []],
  ['checksum', [{ identifier: 'X' }]],
  ['file', [{ identifier: 'X', md5: 'zzz' }]],
])('a photo without its %s is reported, and the text kept', async (_, listed) => {
  const entry = await readWithMedia({ photos: listed, text: 'Look\n![](dayone-moment://X)' });

  expect(plainTextOf(entry.text)).toBe('Look');
  expect(entry.reasons).toEqual([expect.stringMatching(/photo.*missing/)]);
});

test('videos and PDFs are named in the report', async () => {
  const { reasons } = await readWithMedia({
    videos: [{ identifier: 'V', md5: 'vvv' }],
    pdfAttachments: [{ identifier: 'P', md5: 'ppp', pdfName: 'Worksheet' }],
  });

  expect(reasons).toEqual([
    expect.stringContaining('video (vvv)'),
    expect.stringContaining('PDF (Worksheet)'),
  ]);
});
