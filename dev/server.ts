import { z } from 'zod';
import { buildServer } from '../server/src/buildServer.ts';
import { openDatabase } from '../server/src/db/database.ts';
import {
  guideSettings,
  listenSettings,
  readEnvironment,
  webAddress,
} from '../server/src/environment.ts';
import { waitForStopSignal } from '../server/src/http/closeGracefully.ts';
import { RATE_LIMITS } from '../server/src/http/rateLimits.ts';
import { runCommand } from '../server/src/runCommand.ts';
import { serveUntil } from '../server/src/serveUntil.ts';
import type { Services } from '../server/src/services.ts';
import { allowPreview } from './allowPreview.ts';
import { chooseGuide } from './chooseGuide.ts';
import { prepareDevDatabase } from './database.ts';
import { fakeAppleSignIn } from './fakes/fakeAppleSignIn.ts';
import { createFakeAuth, TEST_SIGN_IN } from './fakes/fakeAuth.ts';
import { fakeMasterKey as masterKey } from './fakes/fakeMasterKey.ts';
import { createFakeStores, sevenDayTrial } from './fakes/fakeStores.ts';
import { logErrors } from './logErrors.ts';
import { runPublisher } from './runPublisher.ts';

const devSettings = z.object({
  ...listenSettings.shape,
  ...guideSettings.partial().shape,
  PREVIEW_ORIGIN: webAddress.default('http://localhost:8082'),
  MEDIA_DIR: z.string().default('.data/media'),
  CONTENT_DIR: z.string().optional(),
});

await runCommand(async () => {
  const settings = readEnvironment(devSettings, process.env);
  const databaseUrl = await prepareDevDatabase();
  await runPublisher(databaseUrl, settings.CONTENT_DIR);

  const db = openDatabase(databaseUrl, logErrors);
  const now = (): Date => new Date();

  const services: Services = {
    db,
    auth: createFakeAuth({ db, masterKey, now }),
    appleSignIn: fakeAppleSignIn,
    ...chooseGuide(settings),
    operator: { name: 'a development server', email: 'operator@example.com' },
    stores: createFakeStores(() => sevenDayTrial(now())),
    mediaDir: settings.MEDIA_DIR,
    masterKey,
    now,
    log: logErrors,
    rateLimits: RATE_LIMITS,
    trustedProxies: [],
  };
  const app = await buildServer(services);
  await allowPreview(app, settings.PREVIEW_ORIGIN);

  const stopSignal = waitForStopSignal();
  const url = await app.listen({ host: settings.HOST, port: settings.PORT });
  console.log(`Listening on ${url}. Sign in as ${TEST_SIGN_IN.email} with ${TEST_SIGN_IN.code}.`);

  await serveUntil(stopSignal, { app, services, databaseUrl });
  await db.destroy();
});
