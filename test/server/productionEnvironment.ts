import { tmpdir } from 'node:os';
import { fakeMasterKey } from '../../dev/fakes/fakeMasterKey.ts';

/** Every setting that the server requires. A test replaces each address that it means to use. */
export const productionEnvironment = {
  DATABASE_URL: 'postgresql://database.invalid/self_care',
  MASTER_KEY: fakeMasterKey.export().toString('base64'),
  MEDIA_DIR: tmpdir(),
  SMTP_URL: 'smtp://mail.invalid',
  MAIL_FROM: 'Self Care <hello@example.com>',
  GUIDE_BASE_URL: 'https://model.invalid/v1',
  GUIDE_API_KEY: 'test-key',
  GUIDE_MODEL: 'test-model',
  GUIDE_PROVIDER: 'Example AI',
  TRUSTED_PROXIES: 'loopback',
};
