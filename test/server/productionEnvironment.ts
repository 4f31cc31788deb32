import { generateKeyPairSync, X509Certificate } from 'node:crypto';
import { rootCertificates } from 'node:tls';
import { fakeMasterKey } from '../../dev/fakes/fakeMasterKey.ts';

const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const SELF_MADE_KEY = privateKey.export({ type: 'pkcs8', format: 'pem' }).toString();
const ANY_CERTIFICATE = new X509Certificate(rootCertificates[0]).raw.toString('base64');

/** Every setting that the server requires. A test replaces each address that it means to use. */
export const productionEnvironment = {
  DATABASE_URL: 'postgresql://database.invalid/self_care',
  MASTER_KEY: fakeMasterKey.export().toString('base64'),
  MEDIA_DIR: '.',
  OPERATOR_NAME: 'Test operator',
  OPERATOR_EMAIL: 'operator@example.com',
  SMTP_URL: 'smtp://mail.invalid',
  MAIL_FROM: 'Self Care <hello@example.com>',
  GUIDE_BASE_URL: 'https://model.invalid/v1',
  GUIDE_API_KEY: 'test-key',
  GUIDE_MODEL: 'test-model',
  GUIDE_PROVIDER: 'Example AI',
  TRUSTED_PROXIES: 'loopback',
  SUBSCRIPTION_ID: 'monthly',
  APPLE_BUNDLE_ID: 'com.example.selfcare',
  APPLE_TEAM_ID: 'TEAM',
  APPLE_SIGN_IN_KEY_ID: 'KEY',
  APPLE_SIGN_IN_KEY: SELF_MADE_KEY,
  APP_STORE_APP_ID: '1234',
  APP_STORE_ISSUER_ID: 'issuer',
  APP_STORE_KEY_ID: 'KEY',
  APP_STORE_KEY: SELF_MADE_KEY,
  APP_STORE_ROOTS: ANY_CERTIFICATE,
  GOOGLE_PACKAGE_NAME: 'com.example.selfcare',
  GOOGLE_SERVICE_ACCOUNT: JSON.stringify({
    client_email: 'play@example.com',
    private_key: SELF_MADE_KEY,
  }),
  GOOGLE_PUSH_AUDIENCE: 'self-care',
  GOOGLE_PUSH_ACCOUNT: 'push@example.com',
};
