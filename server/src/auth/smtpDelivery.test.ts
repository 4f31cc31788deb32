import { expect, test } from 'vitest';
import { fakeMasterKey as masterKey } from '../../../dev/fakes/fakeMasterKey.ts';
import { buildTestServer } from '../../../test/server/buildTestServer.ts';
import { newEmail } from '../../../test/server/newEmail.ts';
import { openTestDatabase } from '../../../test/server/openTestDatabase.ts';
import { startDeadService } from '../../../test/server/startDeadService.ts';
import { startMailServer } from '../../../test/server/startMailServer.ts';
import { createEmailCodeAuth } from './emailCodeAuth.ts';
import { createSmtpDelivery } from './smtpDelivery.ts';

const db = await openTestDatabase();

function serverMailingThrough(url, { requireTls = false } = {}) {
  const deliverCode = createSmtpDelivery({ url, from: 'hello@example.com', requireTls });
  const auth = createEmailCodeAuth({ db, masterKey, now: () => new Date(), deliverCode });
  return buildTestServer({ db, auth });
}

test('a code sent over SMTP signs in', async () => {
  const { url, inbox } = await startMailServer();
  const server = await serverMailingThrough(url);
  const email = newEmail();
  await server.requestCode(email);

  expect((await server.tryCode(email, inbox[0].code)).statusCode).toBe(200);
});

test('the email goes to one person, with no code in its subject', async () => {
  const { url, inbox } = await startMailServer();
  const server = await serverMailingThrough(url);
  const email = newEmail();

  await server.requestCode(email);

  const subject = 'Your Self Care sign-in code';
  expect(inbox).toMatchObject([{ to: [email], from: 'hello@example.com', subject }]);
});

test.each(['a@müller.example', 'a@straße.example', 'a&b@example.com', 'zoë@example.com'])(
  'the email for %s goes to just that address',
  async (email) => {
    const { url, inbox } = await startMailServer();
    const server = await serverMailingThrough(url);

    await server.requestCode(email);

    expect(inbox).toMatchObject([{ to: [email] }]);
  },
);

test('where TLS is required, nothing is sent without it', async () => {
  const { url, inbox } = await startMailServer();
  const server = await serverMailingThrough(url, { requireTls: true });

  const response = await server.requestCode(newEmail());

  expect(response.statusCode).toBe(503);
  expect(inbox).toEqual([]);
});

test('the member is told when the email could not be sent', async () => {
  const server = await serverMailingThrough(`smtp://${await startDeadService()}`);

  const response = await server.requestCode(newEmail());

  expect(response.json()).toEqual({
    code: 'unavailable',
    message: 'We couldn’t send the email. Check the address, or try again in a moment.',
  });
});

test('an email that failed does not make the member wait for the next', async () => {
  const failing = await serverMailingThrough(`smtp://${await startDeadService()}`);
  const working = await serverMailingThrough((await startMailServer()).url);
  const email = newEmail();
  await failing.requestCode(email);

  expect((await working.requestCode(email)).statusCode).toBe(204);
});
