import type { IncomingMessage, Server, ServerResponse } from 'node:http';
import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import { fastify } from 'fastify';
import type { FastifyBaseLogger, FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { serializerCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import type { Services } from '../services.ts';
import { compileValidator } from './compileValidator.ts';
import { perMinute } from './rateLimits.ts';
import { Refusal } from './refusal.ts';
import { loggedRefusalFor } from './refusalFor.ts';
import { refuseBrokenHttp } from './refuseBrokenHttp.ts';
import { routeOf } from './routeOf.ts';

export type App = FastifyInstance<
  Server,
  IncomingMessage,
  ServerResponse,
  FastifyBaseLogger,
  ZodTypeProvider
>;

type AppServices = Pick<Services, 'log' | 'rateLimits' | 'trustedProxies'>;

/** A Fastify app with all that routes share: validation, refusals, logging and limits. */
export async function createApp({ log, rateLimits, trustedProxies }: AppServices): Promise<App> {
  function refuse(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
    const { status, body } = loggedRefusalFor(error, request, log);
    reply.status(status).send(body);
  }

  const app = fastify({
    // Fastify's own log holds URLs, IP addresses and error messages.
    logger: false,
    trustProxy: trustedProxies,
    // A module's id can be this long.
    routerOptions: { maxParamLength: 120 },
    frameworkErrors: refuse,
    clientErrorHandler: refuseBrokenHttp,
    // A request that reaches a closing server is still served.
    return503OnClosing: false,
    // Refusing these keys would let one junk record fail a whole sync.
    onProtoPoisoning: 'remove',
    onConstructorPoisoning: 'remove',
  }).withTypeProvider<ZodTypeProvider>();

  // Otherwise a DELETE that names a content type is refused for having no body.
  app.addHttpMethod('DELETE', { hasBody: false, overrideExisting: true });
  app.removeContentTypeParser('text/plain');
  app.setValidatorCompiler(compileValidator);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(refuse);
  app.addHook('onResponse', async (request, { statusCode: status, elapsedTime }) => {
    log({ event: 'request', route: routeOf(request), status, ms: Math.round(elapsedTime) });
  });

  await app.register(helmet);
  await app.register(rateLimit, perMinute(rateLimits.general));
  app.addHook('onRequest', async (_request, reply) => {
    // A phone's HTTP cache is not encrypted.
    reply.header('cache-control', 'no-store');
  });
  app.setNotFoundHandler({ preHandler: app.rateLimit() }, () => {
    throw new Refusal('notFound', 'There is nothing at that address.');
  });
  return app;
}
