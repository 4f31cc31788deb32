import { buildServer } from './buildServer.ts';
import { openDatabase } from './db/database.ts';
import { migrate } from './db/migrate.ts';
import { requireConnection } from './db/requireDatabase.ts';
import { readEnvironment, serverSettings } from './environment.ts';
import { waitForStopSignal } from './http/closeGracefully.ts';
import { errorLine, logToConsole as log } from './log.ts';
import { createProductionServices } from './productionServices.ts';
import { runCommand } from './runCommand.ts';
import { serveUntil } from './serveUntil.ts';

// Node's own report of a crash prints the error's message and fields.
process.on('uncaughtException', (error) => {
  log(errorLine('crash', error));
  process.exit(1);
});

await runCommand(async () => {
  const settings = readEnvironment(serverSettings, process.env);
  const databaseUrl = settings.DATABASE_URL;
  await using db = openDatabase(databaseUrl, log);
  await requireConnection(db);
  await migrate(databaseUrl, log);

  const services = createProductionServices(settings, db);
  const app = await buildServer(services);

  const stopSignal = waitForStopSignal();
  const url = await app.listen({ host: settings.HOST, port: settings.PORT });
  log({ event: 'listening', url });
  await serveUntil(stopSignal, { app, services, databaseUrl });
});
