import * as fc from 'fast-check';
import { unzipSync } from 'fflate';
import { expect, test } from 'vitest';
import { createArchive } from './archive.ts';

async function partsOf(fill, { limits, now = new Date('2027-01-08T09:00') } = {}) {
  const pieces = [];
  const parts = [];
  const append = async (bytes) => void pieces.push(bytes);
  const take = async () => void parts.push(Buffer.concat(pieces.splice(0)));
  const archive = createArchive({ append, take }, now, limits);
  await fill(archive);
  await archive.end();
  return parts;
}

test('a file of any length comes out as it went in', async () => {
  const nearAChunk = fc.tuple(fc.nat(7), fc.nat(2)).map(([n, extra]) => n * 32_768 + extra - 1);
  const lengths = fc.oneof(nearAChunk.map(Math.abs), fc.nat(300_000));

  const check = fc.asyncProperty(lengths, async (length) => {
    const sound = Buffer.alloc(length).map((_, at) => (at * at) % 251);
    const words = sound.toString('hex');
    const [zip] = await partsOf(async (archive) => {
      await archive.add('sound', sound);
      await archive.add('words', words);
    });

    const files = unzipSync(zip);
    expect(sound.equals(files.sound)).toBe(true);
    expect(Buffer.from(words).equals(files.words)).toBe(true);
  });
  await fc.assert(check, { seed: 1, numRuns: 40 });
});

test.each([
  ['2 GB', {}, [2 * 1024 ** 3]],
  ['100 MB of text', { text: '語'.repeat(35_000_000) }, []],
  ['65,535 files', {}, Array(65_535).fill(1)],
])('a record that would take a part past %s begins another', async (_, record, fileSizes) => {
  const parts = await partsOf(async (archive) => {
    await archive.addRecord('vault_entries', {});
    await archive.makeRoomFor(record, fileSizes);
  });

  expect(parts).toHaveLength(2);
});

test('a phone whose clock has gone back to 1970 can still export', async () => {
  const [zip] = await partsOf(() => {}, { now: new Date(0) });

  expect(Object.keys(unzipSync(zip))).toEqual(['Read me.txt', 'self-care-export.json']);
});
