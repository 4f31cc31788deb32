import { expect, test } from 'vitest';
import { emailAddress, signInCode } from './auth.ts';

test('an address is trimmed and lower-cased', () => {
  expect(emailAddress.parse('\u00a0Name+Care@Example.COM \n')).toBe('name+care@example.com');
});

test.each(['', 'name', 'a@example.com, b@example.com', 'Name <a@example.com>'])(
  '%j is not one address',
  (text) => {
    expect(() => emailAddress.parse(text)).toThrow('Enter one email address');
  },
);

test.each(['012345', '012 345', '012-345', ' 012\u00a0345\n'])('%j is the code 012345', (text) => {
  expect(signInCode.parse(text)).toBe('012345');
});

test.each(['12345', '1234567', '12345a'])('%j is not a code', (text) => {
  expect(() => signInCode.parse(text)).toThrow('The code has six digits.');
});
