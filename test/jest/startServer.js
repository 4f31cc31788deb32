import startSharedServer from '../support/globalSetup.ts';

export default async function startServer() {
  globalThis.stopSharedServer = await startSharedServer();
}
