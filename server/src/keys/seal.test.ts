import { generateKeySync } from 'node:crypto';
import { expect, test } from 'vitest';
import { seal, unseal } from './seal.ts';

const key = generateKeySync('aes', { length: 256 });
const content = Buffer.from('A hard morning');
const sealed = seal(key, 'label', content);

test('a seal opens with its key and label', () => {
  expect(unseal(key, 'label', sealed)).toEqual(content);
});

test('the same content never seals alike twice', () => {
  expect(seal(key, 'label', content)).not.toEqual(sealed);
});

test('another key does not open it', () => {
  expect(() => unseal(generateKeySync('aes', { length: 256 }), 'label', sealed)).toThrow();
});

test('another label does not open it', () => {
  expect(() => unseal(key, 'other', sealed)).toThrow();
});

test('a change to any byte is noticed', () => {
  for (const index of sealed.keys()) {
    const changed = Buffer.from(sealed);
    changed[index] ^= 1;
    expect(() => unseal(key, 'label', changed)).toThrow();
  }
});

test('a seal cut short at any length does not open', () => {
  for (const length of sealed.keys()) {
    expect(() => unseal(key, 'label', sealed.subarray(0, length))).toThrow();
  }
});
