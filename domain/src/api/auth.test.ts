import { expect, test } from 'vitest';
import { emailAddress, signInCode } from './auth.ts';

test('an address is trimmed and lower-cased', () => {
  expect(emailAddress.parse('\u00a0Name+Care@Example.COM \n')).toBe('name+care@example.com');
});

test.each([
  'a@müller.de',
  'a@xn--mller-kva.de',
  'a@example.xn--p1ai',
  'a&b@x.com',
  "o'brien@example.ie",
  'zoë@example.com',
])('%s is an address', (address) => {
  expect(emailAddress.parse(address)).toBe(address);
});

test.each(['a@mu\u0308ller.de', 'ａ＠müller．ｄｅ', '\u202da@müller.de\u202c'])(
  '%j is a@müller.de',
  (typed) => {
    expect(emailAddress.parse(typed)).toBe('a@müller.de');
  },
);

test.each([
  '',
  'name',
  'name@example',
  'name@192.0.2.10',
  'a..b@example.com',
  'a@-example.com',
  'a@b.com@example.com',
  'a@example.com, b@example.com',
  'a，b@example.com',
  'a;b@example.com',
  'Name <a@example.com>',
  `${'a'.repeat(250)}@example.com`,
])('%j is not one address', (text) => {
  expect(() => emailAddress.parse(text)).toThrow('Enter one email address');
});

test.each([
  '012345',
  '012 345',
  '012-345',
  ' 012\u00a0345\n',
  '\u200e012345\u200b',
  '０１２３４５',
  '٠١٢٣٤٥',
  '۰۱۲۳۴۵',
])('%j is the code 012345', (text) => {
  expect(signInCode.parse(text)).toBe('012345');
});

test.each(['12345', '1234567', '12345a'])('%j is not a code', (text) => {
  expect(() => signInCode.parse(text)).toThrow('The code has six digits.');
});
