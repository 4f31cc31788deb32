import cors from '@fastify/cors';
import type { App } from '../server/src/http/createApp.ts';

const LOOPBACK_NAMES = ['localhost', '127.0.0.1'];

/** A browser counts the two names for this machine as different origins. */
function withLoopbackTwin(address: string): string[] {
  const { origin, hostname } = new URL(address);
  if (!LOOPBACK_NAMES.includes(hostname)) return [origin];
  return LOOPBACK_NAMES.map((name) => origin.replace(hostname, name));
}

/** Lets the browser preview, and no other page, call the server. A phone needs none of this. */
export async function allowPreview(app: App, previewOrigin: string): Promise<void> {
  await app.register(cors, {
    origin: withLoopbackTwin(previewOrigin),
    methods: ['GET', 'POST', 'PUT', 'DELETE'],
  });
  app.addHook('onRequest', async (_request, reply) => {
    reply.header('cross-origin-resource-policy', 'cross-origin');
  });
}
