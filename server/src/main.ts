import { createAppleSignIn } from './auth/apple/createAppleSignIn.ts';
import { createEmailCodeAuth } from './auth/emailCodeAuth.ts';
import { createSmtpDelivery } from './auth/smtpDelivery.ts';
import { closedStore } from './billing/receipts.ts';
import { buildServer } from './buildServer.ts';
import { openDatabase } from './db/database.ts';
import { migrate } from './db/migrate.ts';
import { readEnvironment, serverSettings } from './environment.ts';
import { createOpenAiGuideModel } from './guide/openAiGuideModel.ts';
import { waitForStopSignal } from './http/closeGracefully.ts';
import { RATE_LIMITS } from './http/rateLimits.ts';
import { errorLine, logToConsole as log } from './log.ts';
import { runCommand } from './runCommand.ts';
import { serveUntil } from './serveUntil.ts';

// Node's own report of a crash prints the error's message and fields.
process.on('uncaughtException', (error) => {
  log(errorLine('crash', error));
  process.exit(1);
});

await runCommand(async () => {
  const settings = readEnvironment(serverSettings, process.env);
  const masterKey = settings.MASTER_KEY;
  const now = (): Date => new Date();

  await migrate(settings.DATABASE_URL, log);
  const db = openDatabase(settings.DATABASE_URL, log);

  const deliverCode = createSmtpDelivery({
    url: settings.SMTP_URL,
    from: settings.MAIL_FROM,
    requireTls: settings.SMTP_REQUIRE_TLS,
  });
  const services = {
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
    receipts: closedStore,
    masterKey,
    now,
    log,
    rateLimits: RATE_LIMITS,
    trustedProxies: settings.TRUSTED_PROXIES,
    mediaDir: settings.MEDIA_DIR,
  };
  const app = await buildServer(services);

  const stopSignal = waitForStopSignal();
  const url = await app.listen({ host: settings.HOST, port: settings.PORT });
  log({ event: 'listening', url });

  await serveUntil(stopSignal, { app, services, databaseUrl: settings.DATABASE_URL });
  await db.destroy();
});
