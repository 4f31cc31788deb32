import { expect, test } from 'vitest';
import { aGuideRequest } from '../test/model/conversation.ts';
import { buildTestServer } from '../test/server/buildTestServer.ts';
import { openGuideTo } from '../test/server/openGuideTo.ts';
import { openTestDatabase } from '../test/server/openTestDatabase.ts';
import { allowPreview } from './allowPreview.ts';

const db = await openTestDatabase();
const PREVIEW = 'http://localhost:8082';
const ALLOWED_ORIGIN = 'access-control-allow-origin';

async function serverForPreview() {
  const server = await buildTestServer({ db });
  await allowPreview(server.app, PREVIEW);
  return server;
}

test.each([PREVIEW, 'http://127.0.0.1:8082'])('%s may read even a refusal', async (origin) => {
  const { app } = await serverForPreview();

  const response = await app.inject({ url: '/account', headers: { origin } });

  expect(response).toMatchObject({ statusCode: 401, headers: { [ALLOWED_ORIGIN]: origin } });
});

test.each(['http://localhost:3000', 'https://example.com'])('%s may not', async (origin) => {
  const { app } = await serverForPreview();

  const response = await app.inject({ url: '/health', headers: { origin } });

  expect(response.headers).not.toHaveProperty(ALLOWED_ORIGIN);
});

test('the preview may sign out, and needs no token to ask', async () => {
  const { app } = await serverForPreview();
  const headers = { origin: PREVIEW, 'access-control-request-method': 'DELETE' };

  const response = await app.inject({ method: 'OPTIONS', url: '/auth/session', headers });

  expect(response.statusCode).toBe(204);
  expect(response.headers['access-control-allow-methods']).toContain('DELETE');
});

test('the preview may read a streamed reply', async () => {
  const server = await serverForPreview();
  const member = await openGuideTo(await server.signIn());

  const response = await server.app.inject({
    method: 'POST',
    url: '/guide/replies',
    headers: { ...member.headers, origin: PREVIEW },
    body: aGuideRequest(),
  });

  expect(response).toMatchObject({ statusCode: 200, headers: { [ALLOWED_ORIGIN]: PREVIEW } });
});
