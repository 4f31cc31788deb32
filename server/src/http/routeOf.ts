import type { FastifyRequest } from 'fastify';

/** The route's pattern, never the URL that was asked for. */
export function routeOf({ method, routeOptions }: FastifyRequest): string {
  return `${method} ${routeOptions.url ?? '(no route)'}`;
}
