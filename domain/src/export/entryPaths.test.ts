import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { createPathMaker } from './entryPaths.ts';

const entry = { type: 'journal', localDate: '2026-03-05', localTime: '21:30', title: '' };

test('a title cannot lead out of its folder', () => {
  const { text } = createPathMaker()({ ...entry, title: '../..\\Why: me?' });

  expect(text).toBe('Vault/2026/2026-03-05 21.30 entry - Why me.txt');
});

test('a title keeps its own script', () => {
  const { text } = createPathMaker()({ ...entry, localTime: null, title: 'Żal 日記' });

  expect(text).toBe('Vault/2026/2026-03-05 entry - Żal 日記.txt');
});

test('two entries from one minute share no name', () => {
  const pathsFor = createPathMaker();

  const names = [pathsFor(entry), pathsFor(entry)].flatMap((paths) => {
    return [paths.text, paths.photo(0), paths.thumbnail(0), paths.recording(0)];
  });

  expect(new Set(names).size).toBe(8);
});

test('any title gives a name that every system accepts', () => {
  const titles = fc.string({ unit: 'binary', maxLength: 400, size: 'max' });

  const check = fc.property(fc.oneof(titles, fc.string()), (title) => {
    const name = createPathMaker()({ ...entry, title }).text.replace('Vault/2026/', '');
    expect(name).not.toMatch(/[<>:"/\\|?*\p{C}]/u);
    expect(Buffer.byteLength(name)).toBeLessThan(256);
  });
  fc.assert(check, { seed: 1, examples: [['𠀀'.repeat(300)]] });
});
