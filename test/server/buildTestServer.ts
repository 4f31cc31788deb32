import { session } from '@self-care/domain/api/auth';
import type { Duration } from 'date-fns';
import { milliseconds } from 'date-fns/milliseconds';
import type { LightMyRequestResponse as Response } from 'fastify';
import { onTestFinished } from 'vitest';
import { buildServer } from '../../server/src/buildServer.ts';
import type { App } from '../../server/src/http/createApp.ts';
import type { LogLine } from '../../server/src/log.ts';
import type { Services } from '../../server/src/services.ts';
import { newEmail } from './newEmail.ts';
import { temporaryFolder } from './temporaryFolder.ts';
import { createTestMember, type TestMember } from './testMember.ts';
import { createTestServices, type Mailbox } from './testServices.ts';

const START_TIME = '2027-01-10T12:00:00.000Z';

type TestServer = {
  app: App;
  services: Services;
  mailbox: Mailbox;
  logLines: LogLine[];
  passTime(duration: Duration): void;
  /** For a test that needs a real connection. Gives the server's address. */
  listen(): Promise<string>;
  requestCode(email: string): Promise<Response>;
  tryCode(email: string, code: string | undefined): Promise<Response>;
  /** Signs in a new member, or a known address on another phone. */
  signIn(email?: string): Promise<TestMember>;
};

/** The real server inside a test's own process, on a clock that moves only when told. */
export async function buildTestServer(
  changes: Pick<Services, 'db'> & Partial<Services>,
): Promise<TestServer> {
  let time = Date.parse(START_TIME);
  const mailbox: Mailbox = new Map();
  const logLines: LogLine[] = [];

  const now = (): Date => new Date(time);
  const services: Services = {
    ...createTestServices({ db: changes.db, mediaDir: temporaryFolder(), now, mailbox }),
    log: (line) => logLines.push(line),
    ...changes,
  };
  const app = await buildServer(services);
  onTestFinished(async () => {
    app.server.closeAllConnections();
    await app.close();
  });

  const post = (url: string, body: object) => app.inject({ method: 'POST', url, body });
  const server: TestServer = {
    app,
    services,
    mailbox,
    logLines,
    passTime(duration) {
      time += milliseconds(duration);
    },
    listen: () => app.listen({ host: '127.0.0.1', port: 0 }),
    requestCode: (email) => post('/auth/email/code', { email }),
    tryCode: (email, code) => post('/auth/email/session', { email, code }),
    async signIn(email = newEmail()) {
      await server.requestCode(email);
      const response = await server.tryCode(email, mailbox.get(email));
      return createTestMember(app, email, session.parse(response.json()));
    },
  };
  return server;
}
