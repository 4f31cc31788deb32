import { codeRequest } from '@self-care/domain/api/auth';
import { entitlement } from '@self-care/domain/api/billing';
import { z } from 'zod';
import { findOrCreateUser, readUser } from '../../server/src/account/accountQueries.ts';
import { recordFinding } from '../../server/src/billing/recordFinding.ts';
import type { App } from '../../server/src/http/createApp.ts';
import { Refusal } from '../../server/src/http/refusal.ts';
import { MAX_STORED_BYTES } from '../../server/src/media/storageLimit.ts';
import type { Services } from '../../server/src/services.ts';
import type { Mailbox } from './testServices.ts';

/** Lets a test in another process read the mail, play the part of a store and fill an account. */
export function addTestRoutes(app: App, services: Services, mailbox: Mailbox): void {
  const { db, stores, masterKey, now } = services;

  app.get('/test/code', { schema: { querystring: codeRequest } }, async ({ query }) => {
    const code = mailbox.get(query.email);
    if (!code) throw new Refusal('notFound', 'No code was sent to that address.');
    return { code };
  });

  const schema = { body: codeRequest.extend({ status: entitlement.shape.status }) };
  app.post('/test/entitlement', { schema }, async ({ body: { email, status } }, reply) => {
    const userId = await findOrCreateUser(db, masterKey, email, now());
    await db.deleteFrom('subscriptions').where('user_id', '=', userId).execute();

    const granted = await stores.apple.verify(status, (await readUser(db, userId)).purchaseId);
    if (granted) await recordFinding(db, { ...granted, store: 'apple', checkedAt: now() });
    return reply.status(204).send();
  });

  const storageOptions = { schema: { body: codeRequest.extend({ isFull: z.boolean() }) } };
  app.post('/test/storage', storageOptions, async ({ body: { email, isFull } }, reply) => {
    const record_bytes = isFull ? MAX_STORED_BYTES : 0;
    await db.updateTable('users').set({ record_bytes }).where('email', '=', email).execute();
    return reply.status(204).send();
  });
}
