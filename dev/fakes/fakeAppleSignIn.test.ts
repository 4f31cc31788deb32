import { expect, test } from 'vitest';
import { fakeAppleSignIn } from './fakeAppleSignIn.ts';

test('it reads the claims of a real phone’s token, whatever its signature', async () => {
  const claims = Buffer.from('{"sub":"sam"}').toString('base64url');

  expect(await fakeAppleSignIn.verifyToken(`header.${claims}.signature`)).toEqual({ sub: 'sam' });
});
