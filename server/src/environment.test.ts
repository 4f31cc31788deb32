import { expect, test } from 'vitest';
import { productionEnvironment } from '../../test/server/productionEnvironment.ts';
import { readEnvironment, serverSettings } from './environment.ts';

function read(changes = {}) {
  return readEnvironment(serverSettings, { ...productionEnvironment, ...changes });
}

test('by default the server listens on loopback and mails only over TLS', () => {
  expect(read()).toMatchObject({ HOST: '127.0.0.1', PORT: 4000, SMTP_REQUIRE_TLS: true });
});

test('an empty setting counts as missing', () => {
  expect(() => read({ GUIDE_API_KEY: ' ' })).toThrow('GUIDE_API_KEY is missing');
});

test('a key that ends in a newline is the same key', () => {
  const { MASTER_KEY } = read({ MASTER_KEY: `${productionEnvironment.MASTER_KEY}\n` });

  expect(MASTER_KEY.equals(read().MASTER_KEY)).toBe(true);
});

test('a .p8 key written on one line is the same key', () => {
  const oneLine = productionEnvironment.APP_STORE_KEY.replaceAll('\n', '\\n');

  expect(read({ APP_STORE_KEY: oneLine }).APP_STORE_KEY.equals(read().APP_STORE_KEY)).toBe(true);
});

test('proxies are listed with commas', () => {
  const { TRUSTED_PROXIES } = read({ TRUSTED_PROXIES: '10.0.0.0/8, ::1,loopback' });

  expect(TRUSTED_PROXIES).toEqual(['10.0.0.0/8', '::1', 'loopback']);
});

test.each([
  ['MASTER_KEY', 'correct horse battery staple'],
  ['MASTER_KEY', Buffer.alloc(16).toString('base64')],
  ['DATABASE_URL', 'mysql://me:secret@database.invalid'],
  ['SMTP_URL', 'mail.invalid:587'],
  ['SMTP_REQUIRE_TLS', 'maybe'],
  ['MAIL_FROM', 'Self Care'],
  ['GUIDE_BASE_URL', 'model.invalid'],
  ['TRUSTED_PROXIES', 'everyone'],
  ['MEDIA_DIR', 'not/mounted'],
  ['MEDIA_DIR', 'package.json'],
  ['APP_STORE_KEY', 'AuthKey_ABC.p8'],
  ['APP_STORE_APP_ID', 'com.example.selfcare'],
  ['APP_STORE_ROOTS', 'AppleRootCA-G3.cer'],
  ['GOOGLE_SERVICE_ACCOUNT', '{"private_key":"secret"'],
  ['GOOGLE_SERVICE_ACCOUNT', '{"client_email":"play@example.com","private_key":"cut short"}'],
  ['PORT', 'eighty'],
  ['PORT', '70000'],
])('%s=%s is refused by name, without being quoted', (name, value) => {
  expect(() => read({ [name]: value })).toThrow(`${name} must`);
  expect(() => read({ [name]: value })).not.toThrow(value);
});
