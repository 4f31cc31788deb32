import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { compareVersions, mergeVersions, version } from './version.ts';

const anyVersion = fc.dictionary(fc.constantFrom('a', 'b', 'c'), fc.integer({ min: 1, max: 3 }));

function forAnyTwoVersions(check) {
  fc.assert(fc.property(anyVersion, anyVersion, check), { seed: 1 });
}

test.each([
  [{ a: 1, b: 2 }, { b: 2, a: 1 }, 'same'],
  [{ a: 2 }, { a: 1 }, 'newer'],
  [{ a: 1, b: 1 }, { a: 1 }, 'newer'],
  [{ a: 1 }, { a: 1, b: 1 }, 'older'],
  [{ a: 9 }, { b: 1 }, 'conflicting'],
  [{ a: 2, b: 1 }, { a: 1, b: 2 }, 'conflicting'],
])('%j next to %j is %s', (first, second, order) => {
  expect(compareVersions(first, second)).toBe(order);
});

test('swapping two versions mirrors their order', () => {
  const mirror = { same: 'same', older: 'newer', newer: 'older', conflicting: 'conflicting' };

  forAnyTwoVersions((a, b) => {
    expect(compareVersions(b, a)).toBe(mirror[compareVersions(a, b)]);
  });
});

test('a merge takes each device’s highest count', () => {
  expect(mergeVersions({ a: 3, b: 1 }, { b: 2, c: 1 })).toEqual({ a: 3, b: 2, c: 1 });
});

test('a merge has seen all that either side has', () => {
  forAnyTwoVersions((a, b) => {
    expect(compareVersions(mergeVersions(a, b), a)).toBeOneOf(['same', 'newer']);
    expect(compareVersions(mergeVersions(a, b), b)).toBeOneOf(['same', 'newer']);
  });
});

test.each([
  ['no device', {}],
  ['a malformed device id', { phone: 1 }],
  ['a count of zero', { '0123456789abcdef': 0 }],
  ['half a save', { '0123456789abcdef': 1.5 }],
])('a version with %s is refused', (_fault, counts) => {
  expect(version.safeParse(counts).success).toBe(false);
});

test('a version names at most 200 devices', () => {
  const counts = Array.from({ length: 201 }, (_, device) => [String(device).padStart(16, '0'), 1]);

  expect(version.safeParse(Object.fromEntries(counts.slice(1))).success).toBe(true);
  expect(version.safeParse(Object.fromEntries(counts)).success).toBe(false);
});
