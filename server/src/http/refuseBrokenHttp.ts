import { STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';
import type { ConnectionError } from 'fastify';
import { Refusal } from './refusal.ts';

/** Answers bytes that Node could not read as a request, and that so have no Fastify reply. */
export function refuseBrokenHttp(error: ConnectionError, socket: Socket): void {
  const { status, body } =
    error.code === 'HPE_HEADER_OVERFLOW'
      ? new Refusal('tooLarge', 'The request’s headers are too large.')
      : new Refusal('invalidRequest', 'The request is not complete, valid HTTP.');

  const json = JSON.stringify(body);
  const head = [
    `HTTP/1.1 ${status} ${STATUS_CODES[status]}`,
    'Connection: close',
    'Content-Type: application/json; charset=utf-8',
    `Content-Length: ${Buffer.byteLength(json)}`,
  ];
  if (socket.writable) socket.write([...head, '', json].join('\r\n'));
  socket.destroy();
}
