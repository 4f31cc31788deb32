import { expect } from '@playwright/test';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { databaseUrlOf, dropDatabase, newDatabaseName } from '../server/testDatabases.ts';

async function freePorts(count) {
  const holders = Array.from({ length: count }, () => createServer().listen(0, '127.0.0.1'));
  await Promise.all(holders.map((holder) => once(holder, 'listening')));
  const ports = holders.map((holder) => holder.address().port);
  await Promise.all(holders.map((holder) => once(holder.close(), 'close')));
  return ports;
}

function answers(url) {
  return fetch(url).then(
    () => true,
    () => false,
  );
}

/** Runs the README's own `npm run dev`, on ports and a database that nothing else uses. */
export default async function startDev() {
  const [PORT, PHONE_PORT, PREVIEW_PORT] = await freePorts(3);
  const database = newDatabaseName();
  const MEDIA_DIR = await mkdtemp(join(tmpdir(), 'self-care-media-'));
  process.env.PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;
  process.env.PREVIEW_DATABASE_URL = databaseUrlOf(database);

  const env = {
    ...process.env,
    PORT,
    PHONE_PORT,
    PREVIEW_PORT,
    MEDIA_DIR,
    HOST: '127.0.0.1',
    DATABASE_URL: databaseUrlOf(database),
  };
  // Tests use the stand-in guide, even on a machine that is set up for a real one.
  for (const name of ['GUIDE_BASE_URL', 'GUIDE_API_KEY', 'GUIDE_MODEL']) delete env[name];
  const dev = spawn('npm', ['run', 'dev'], {
    env,
    detached: true,
    stdio: ['ignore', 'ignore', 'inherit'],
  });

  const urls = [
    `http://127.0.0.1:${PORT}/health`,
    ...[PHONE_PORT, PREVIEW_PORT].map((port) => `http://localhost:${port}/status`),
  ];
  const waitUntilAll = (areUp) =>
    expect
      .poll(() => Promise.all(urls.map(answers)), { timeout: 180_000 })
      .toEqual([areUp, areUp, areUp]);

  async function stop() {
    try {
      // What Ctrl-C in a terminal does.
      process.kill(-dev.pid, 'SIGINT');
      await waitUntilAll(false);
    } finally {
      await dropDatabase(database);
      await rm(MEDIA_DIR, { recursive: true });
    }
  }

  await waitUntilAll(true).catch(async (error) => {
    await stop();
    throw error;
  });
  return stop;
}
