import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { expect, test } from 'vitest';
import { buildTestServer } from '../../../test/server/buildTestServer.ts';
import { openTestDatabase } from '../../../test/server/openTestDatabase.ts';

const db = await openTestDatabase();

async function post(body, headers = {}) {
  const { app } = await buildTestServer({ db });
  const allHeaders = { 'content-type': 'application/json', ...headers };
  return app.inject({ method: 'POST', url: '/auth/email/code', headers: allHeaders, body });
}

async function sendBytes(server, bytes) {
  const { hostname, port } = new URL(await server.listen());
  const answer = await text(connect(Number(port), hostname).end(bytes));
  return JSON.parse(answer.split('\r\n\r\n')[1]);
}

test.each([
  ['', 'The request is empty.'],
  ['{"email":', 'The request is not valid JSON.'],
  ['null', 'The request’s “body” is missing or not valid.'],
  ['[]', 'The request’s “body” is missing or not valid.'],
  ['{}', 'The request’s “email” is missing or not valid.'],
  ['{"email":7}', 'The request’s “email” is missing or not valid.'],
])('the body %j is refused with its cause', async (body, message) => {
  const response = await post(body);

  expect(response.statusCode).toBe(400);
  expect(response.json()).toEqual({ code: 'invalidRequest', message });
});

test.each([
  [{ 'content-type': 'application/xml' }, 'The request’s content type is not supported.'],
  [{ 'content-type': 'text/plain' }, 'The request’s content type is not supported.'],
  [{ 'content-length': '9' }, 'The request is not the length that it states.'],
])('the header %j is refused with its cause', async (headers, message) => {
  expect((await post('{}', headers)).json()).toEqual({ code: 'invalidRequest', message });
});

test('an oversized body is refused with the limit', async () => {
  const response = await post({ email: 'a'.repeat(1024 * 1024) });

  expect(response.statusCode).toBe(413);
  expect(response.json()).toEqual({
    code: 'tooLarge',
    message: 'That is too much to send at once. The limit is 1 MB.',
  });
});

test.each([
  ['/nowhere', 404, 'notFound'],
  ['/%zz', 400, 'invalidRequest'],
])('the address %s is refused in our own shape', async (url, status, code) => {
  const { app } = await buildTestServer({ db });

  const response = await app.inject(url);

  expect(response.statusCode).toBe(status);
  expect(response.json()).toEqual({ code, message: expect.any(String) });
});

test('bytes that are not HTTP are refused in our own shape', async () => {
  const server = await buildTestServer({ db });

  expect(await sendBytes(server, 'hello\r\n\r\n')).toEqual({
    code: 'invalidRequest',
    message: 'The request is not complete, valid HTTP.',
  });
});

test('oversized headers are refused in our own shape', async () => {
  const server = await buildTestServer({ db });
  const request = `GET /health HTTP/1.1\r\nCookie: ${'a'.repeat(20_000)}\r\n\r\n`;

  expect(await sendBytes(server, request)).toEqual({
    code: 'tooLarge',
    message: 'The request’s headers are too large.',
  });
});

test('a request that is cut off is not logged as our fault', async () => {
  const server = await buildTestServer({ db });
  const answered = Promise.withResolvers();
  server.app.addHook('onSend', async () => answered.resolve());
  const headers = 'Host: a\r\nContent-Type: application/json\r\nContent-Length: 99';

  await sendBytes(server, `POST /auth/email/code HTTP/1.1\r\n${headers}\r\n\r\n{"em`);
  await answered.promise;

  expect(server.logLines.filter(({ event }) => event === 'error')).toEqual([]);
});

test('another service’s 401 becomes a plain 500, and so signs nobody out', async () => {
  const error = Object.assign(new Error('Bad mail key'), { statusCode: 401, status: 401 });
  const server = await buildTestServer({ db, auth: { sendCode: () => Promise.reject(error) } });

  const response = await server.requestCode('sam@example.com');

  expect(response.statusCode).toBe(500);
  expect(response.json()).toEqual({
    code: 'serverError',
    message: 'Something went wrong on our side. Try again in a moment.',
  });
});

test('answers carry security headers and are never cached', async () => {
  const server = await buildTestServer({ db });
  const member = await server.signIn();

  expect((await member.get('/account')).headers).toMatchObject({
    'cache-control': 'no-store',
    'x-content-type-options': 'nosniff',
    'strict-transport-security': expect.stringContaining('max-age'),
  });
});
