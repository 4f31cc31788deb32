import { startServer } from '../server/startServer.ts';

/** Starts the server that the app's tests share. Returns the function that stops it. */
export default async function startSharedServer() {
  const server = await startServer();
  process.env.TEST_SERVER_URL = server.url;
  process.env.TEST_DATABASE_URL = server.databaseUrl;
  return server.stop;
}
