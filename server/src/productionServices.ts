import type { z } from 'zod';
import { createAppleSignIn } from './auth/apple/createAppleSignIn.ts';
import { createEmailCodeAuth } from './auth/emailCodeAuth.ts';
import { createSmtpDelivery } from './auth/smtpDelivery.ts';
import { createAppleStore } from './billing/apple/appleStore.ts';
import { createGoogleStore, credentialsOf } from './billing/google/googleStore.ts';
import type { Database } from './db/database.ts';
import type { serverSettings } from './environment.ts';
import { createOpenAiGuideModel } from './guide/openAiGuideModel.ts';
import { RATE_LIMITS } from './http/rateLimits.ts';
import { logToConsole } from './log.ts';
import type { Services } from './services.ts';

type Settings = z.infer<typeof serverSettings>;

function now(): Date {
  return new Date();
}

function createStores(settings: Settings): Services['stores'] {
  return {
    apple: createAppleStore({
      bundleId: settings.APPLE_BUNDLE_ID,
      appId: settings.APP_STORE_APP_ID,
      productId: settings.SUBSCRIPTION_ID,
      issuerId: settings.APP_STORE_ISSUER_ID,
      keyId: settings.APP_STORE_KEY_ID,
      privateKey: settings.APP_STORE_KEY,
      roots: settings.APP_STORE_ROOTS,
      onlineChecks: true,
      now,
    }),
    google: createGoogleStore({
      packageName: settings.GOOGLE_PACKAGE_NAME,
      productId: settings.SUBSCRIPTION_ID,
      credentials: credentialsOf(settings.GOOGLE_SERVICE_ACCOUNT),
      pushAudience: settings.GOOGLE_PUSH_AUDIENCE,
      pushAccount: settings.GOOGLE_PUSH_ACCOUNT,
      now,
    }),
  };
}

export function createProductionServices(settings: Settings, db: Database): Services {
  const masterKey = settings.MASTER_KEY;
  const deliverCode = createSmtpDelivery({
    url: settings.SMTP_URL,
    from: settings.MAIL_FROM,
    requireTls: settings.SMTP_REQUIRE_TLS,
  });

  return {
    db,
    auth: createEmailCodeAuth({ db, masterKey, now, deliverCode }),
    appleSignIn: createAppleSignIn({
      bundleId: settings.APPLE_BUNDLE_ID,
      teamId: settings.APPLE_TEAM_ID,
      keyId: settings.APPLE_SIGN_IN_KEY_ID,
      privateKey: settings.APPLE_SIGN_IN_KEY,
      now,
    }),
    guideModel: createOpenAiGuideModel({
      baseUrl: settings.GUIDE_BASE_URL,
      apiKey: settings.GUIDE_API_KEY,
      model: settings.GUIDE_MODEL,
    }),
    guideProvider: settings.GUIDE_PROVIDER,
    operator: { name: settings.OPERATOR_NAME, email: settings.OPERATOR_EMAIL },
    stores: createStores(settings),
    mediaDir: settings.MEDIA_DIR,
    masterKey,
    now,
    log: logToConsole,
    rateLimits: RATE_LIMITS,
    trustedProxies: settings.TRUSTED_PROXIES,
  };
}
