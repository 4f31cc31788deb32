import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { findUserId } from '../account/accountQueries.ts';
import { addressAndCodeBody, addressBody, requireCode } from '../auth/requireCode.ts';
import type { App } from '../http/createApp.ts';
import { perMinute } from '../http/rateLimits.ts';
import type { Refusal } from '../http/refusal.ts';
import { loggedRefusalFor } from '../http/refusalFor.ts';
import { type Page, sendPage } from '../pages/sendPage.ts';
import type { Services } from '../services.ts';
import { closeAccount } from './closeAccount.ts';
import { addressPage, codePage, DELETED_PAGE, NO_ACCOUNT_PAGE } from './deletionPages.ts';

type PageServices = Pick<Services, 'db' | 'auth' | 'masterKey' | 'log' | 'rateLimits'>;
type Form = (email: string, refusal: Refusal) => Page;

/** The email is empty where the form was never read, as under the limit on an IP address. */
const asTyped = z.object({ email: z.string().max(1000) }).catch({ email: '' });

async function parseForm(_request: FastifyRequest, body: string): Promise<object> {
  return Object.fromEntries(new URLSearchParams(body));
}

/** A double tap or a reload is refused a second code, and needs somewhere to enter the first. */
function formAfterAddress(email: string, { body, message }: Refusal): Page {
  const hasCode = body.code === 'tooManyRequests' && email !== '';
  return hasCode ? codePage(email, message) : addressPage(email, message);
}

function formAfterCode(email: string, { message }: Refusal): Page {
  return email === '' ? addressPage(email, message) : codePage(email, message);
}

/** Google Play requires a way to delete an account without the app. Give this its own scope. */
export function addDeletionPageRoutes(scope: App, services: PageServices): void {
  const { db, auth, log, rateLimits } = services;
  scope.addContentTypeParser('application/x-www-form-urlencoded', { parseAs: 'string' }, parseForm);

  /** A refusal shows a form again, with the reason and with the address as it was typed. */
  function optionsFor(form: Form) {
    function errorHandler(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
      const refusal = loggedRefusalFor(error, request, log);
      sendPage(reply.status(refusal.status), form(asTyped.parse(request.body).email, refusal));
    }
    return { errorHandler, config: { rateLimit: perMinute(rateLimits.strict) } };
  }

  scope.get('/delete-account', async (_request, reply) => sendPage(reply, addressPage('')));

  const addressOptions = { ...optionsFor(formAfterAddress), schema: { body: addressBody } };
  scope.post('/delete-account/code', addressOptions, async ({ body }, reply) => {
    await auth.sendCode(body.email);
    return sendPage(reply, codePage(body.email));
  });

  const codeOptions = { ...optionsFor(formAfterCode), schema: { body: addressAndCodeBody } };
  scope.post('/delete-account', codeOptions, async ({ body }, reply) => {
    await requireCode(auth, body.email, body.code);
    const userId = await findUserId(db, body.email);
    if (!userId) return sendPage(reply, NO_ACCOUNT_PAGE);

    await closeAccount(services, userId);
    return sendPage(reply, DELETED_PAGE);
  });
}
