import { closeGracefully } from './http/closeGracefully.ts';
import type { App } from './http/createApp.ts';
import { runJobs } from './jobs/runJobs.ts';
import type { Services } from './services.ts';

type Server = { app: App; services: Services; databaseUrl: string };

/** Runs jobs beside a listening app. After `stop`, the requests and jobs under way finish. */
export async function serveUntil(stop: Promise<unknown>, server: Server): Promise<void> {
  const { app, services, databaseUrl } = server;
  await Promise.all([runJobs(services, databaseUrl, stop), stop.then(() => closeGracefully(app))]);
}
