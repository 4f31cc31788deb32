import type { FastifyRequest } from 'fastify';
import { codeOf } from '../codedError.ts';
import { errorLine, type Log } from '../log.ts';
import { Refusal } from './refusal.ts';
import { routeOf } from './routeOf.ts';

const MB = 1024 * 1024;

/** From the media volume, from a quota on it, and from PostgreSQL. */
const DISK_FULL_CODES = ['ENOSPC', 'EDQUOT', '53100'];
const DISK_FULL =
  'Our server has run out of space. Everything on your phone is safe. Try again later.';

const malformations = new Map([
  ['FST_ERR_BAD_URL', 'The request’s address is not valid.'],
  ['FST_ERR_MAX_PARAM_LENGTH', 'The request’s address is too long.'],
  ['FST_ERR_CTP_EMPTY_JSON_BODY', 'The request is empty.'],
  ['FST_ERR_CTP_INVALID_JSON_BODY', 'The request is not valid JSON.'],
  ['FST_ERR_CTP_INVALID_MEDIA_TYPE', 'The request’s content type is not supported.'],
  ['FST_ERR_CTP_INVALID_CONTENT_LENGTH', 'The request is not the length that it states.'],
]);

/** Chooses the answer to any error. An unexpected one gives nothing of itself away. */
function refusalFor(error: unknown, request: FastifyRequest): Refusal {
  if (error instanceof Refusal) return error;

  const code = codeOf(error) ?? '';
  if (code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    const limit = request.routeOptions.bodyLimit / MB;
    return new Refusal('tooLarge', `That is too much to send at once. The limit is ${limit} MB.`);
  }

  if (DISK_FULL_CODES.includes(code)) return new Refusal('serverFull', DISK_FULL, { cause: error });

  const malformation = malformations.get(code);
  if (malformation) return new Refusal('invalidRequest', malformation);

  // A phone that loses its signal half-way is no fault of the server's.
  if (error === request.raw.errored)
    return new Refusal('invalidRequest', 'The request was cut off.');

  const apology = 'Something went wrong on our side. Try again in a moment.';
  return new Refusal('serverError', apology, { cause: error });
}

export function loggedRefusalFor(error: unknown, request: FastifyRequest, log: Log): Refusal {
  const refusal = refusalFor(error, request);
  if (refusal.cause) log(errorLine(routeOf(request), refusal.cause));
  return refusal;
}
