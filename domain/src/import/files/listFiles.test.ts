import { strFromU8, strToU8, Zip, ZipDeflate, ZipPassThrough, zipSync } from 'fflate';
import { expect, test, vi } from 'vitest';
import { MEDIA_LIMIT, TEXT_LIMIT } from '../limits.ts';
import { readImport } from '../readImport.ts';
import { journalOf, read, sourceOf, zipOf } from '../testFiles.ts';
import { listFiles } from './listFiles.ts';

const FIELD = { flags: 8, method: 10, packedSize: 20, size: 24, headerOffset: 42 };
const journalWithPhoto = journalOf({ photos: [{ identifier: 'P', md5: 'aaa' }] });

async function textsIn(zip) {
  const texts = {};
  for (const file of await listFiles(sourceOf(zip)))
    texts[file.path] = strFromU8(await file.read());
  return texts;
}

/** Changes what the directory says of the zip's first file. */
function claiming(zip, fields) {
  const bytes = Buffer.from(zip);
  const header = bytes.indexOf('PK\x01\x02');
  for (const [name, value] of Object.entries(fields)) {
    const width = FIELD[name] < FIELD.packedSize ? 2 : 4;
    bytes.writeUIntLE(value, header + FIELD[name], width);
  }
  return bytes;
}

function withZip64End(zip) {
  const end = Buffer.from(zip.subarray(-22));
  const end64 = Buffer.alloc(56);
  end64.write('PK\x06\x06');
  end.copy(end64, 40, 12, 16);
  end.copy(end64, 48, 16, 20);
  const locator = Buffer.alloc(20);
  locator.write('PK\x06\x07');
  locator.writeUInt32LE(zip.length - 22, 8);
  return Buffer.concat([zip.subarray(0, -22), end64, locator, end.fill(0xff, 8, 20)]);
}

test.each([0, 6])('a file of many chunks comes out whole at level %i', async (level) => {
  const text = Array.from({ length: 20_000 }, (_, index) => Math.sin(index)).join();

  expect(await textsIn(zipOf({ 'a.txt': text }, level))).toEqual({ 'a.txt': text });
});

test.each([
  ['stored', ZipPassThrough],
  ['deflated', ZipDeflate],
])('a %s file with its sizes in a data descriptor is read', async (_, Member) => {
  const chunks = [];
  const zip = new Zip((_error, chunk) => chunks.push(chunk));
  const member = new Member('a.txt');
  zip.add(member);
  member.push(strToU8('PK\x07\x08 is how a descriptor opens'), true);
  zip.end();

  expect(await textsIn(Buffer.concat(chunks))).toEqual({
    'a.txt': 'PK\x07\x08 is how a descriptor opens',
  });
});

test('sizes that were moved to a zip64 field are found there', async () => {
  // fflate keeps the field's real id, 1, for itself, so it is written under another first.
  const extra = { 0x5a5a: new Uint8Array(BigUint64Array.of(5n, 0n).buffer) };
  const zip = zipSync({ 'a.txt': strToU8('hello') }, { extra });
  const moved = claiming(zip, { size: 0xffffffff, headerOffset: 0xffffffff });
  moved.writeUInt16LE(1, moved.lastIndexOf('ZZ'));

  expect(await textsIn(moved)).toEqual({ 'a.txt': 'hello' });
});

test('a directory is found through a zip64 end record', async () => {
  expect(await textsIn(withZip64End(zipOf({ 'a.txt': 'hello' })))).toEqual({ 'a.txt': 'hello' });
});

test('a comment may follow the end record', async () => {
  const zip = Buffer.concat([zipOf({ 'a.txt': 'hello' }), Buffer.from('My diary')]);

  expect(await textsIn(zip)).toEqual({ 'a.txt': 'hello' });
});

test('folders and a Mac’s hidden files are not listed', async () => {
  const clutter = { 'Diary/': '', 'Diary/.DS_Store': 'x', '__MACOSX/Diary/._J.json': 'x' };

  expect(await textsIn(zipOf({ ...clutter, 'Diary/J.json': '{}' }))).toEqual({
    'Diary/J.json': '{}',
  });
});

test.each(['/', '\\'])('an export is found in a wrapping folder written with %s', async (slash) => {
  const zip = zipOf({
    [['Diary', 'J.json'].join(slash)]: journalWithPhoto,
    [['Diary', 'photos', 'aaa.jpeg'].join(slash)]: 'pixels',
  });

  expect((await read(zip)).entries[0].media).toMatchObject([{ name: 'aaa.jpeg' }]);
});

test('media is not read until it is asked for', async () => {
  const photo = new Uint8Array(1_000_000);
  const source = sourceOf(zipOf({ 'photos/aaa.jpeg': photo, 'J.json': journalWithPhoto }, 0));
  const reads = vi.spyOn(source, 'read');

  await readImport(source);

  const bytesRead = reads.mock.calls.reduce((sum, [, length]) => sum + length, 0);
  expect(bytesRead).toBeLessThan(photo.length / 10);
});

test('a photo over 25 MB is left out and named in the report', async () => {
  const zip = zipOf({ 'photos/aaa.jpeg': 'pixels', 'J.json': journalWithPhoto });
  const { entries, problems } = await read(claiming(zip, { size: MEDIA_LIMIT.bytes + 1 }));

  expect(entries[0].media).toEqual([]);
  expect(problems[0].reason).toMatch(/aaa\.jpeg.*over 25 MB/);
});

test.each([
  ['journals that together inflate past 100 MB', { size: TEXT_LIMIT.bytes }, /100 MB/],
  ['a file that inflates past its stated size', { size: 10 }, /damaged/],
  ['a file that lies past its end', { headerOffset: 1_000_000 }, /damaged/],
  ['a password', { flags: 1 }, /password/],
  ['an unknown compression', { method: 12 }, /compression/],
])('a zip with %s is refused', async (_, fields, cause) => {
  const zip = zipOf({ 'J.json': journalOf({}), 'Other.json': '{}' });

  await expect(read(claiming(zip, fields))).rejects.toThrow(cause);
});

test('a zip that was cut short is refused', async () => {
  await expect(read(zipOf({ 'J.json': journalOf({}) }).slice(0, -30))).rejects.toThrow(
    'partly copied',
  );
});

test('a stored file with one changed letter is refused', async () => {
  const zip = Buffer.from(zipOf({ 'a.txt': 'I am fine' }, 0));
  zip.write('m', zip.indexOf('fine'));

  await expect(textsIn(zip)).rejects.toThrow('damaged');
});
