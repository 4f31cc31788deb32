import { beforeEach, describe, expect, test } from 'vitest';
import { buildTestServer } from '../../../test/server/buildTestServer.ts';
import { newEmail } from '../../../test/server/newEmail.ts';
import { openTestDatabase } from '../../../test/server/openTestDatabase.ts';
import { createTasks } from '../jobs/tasks.ts';

const db = await openTestDatabase();
let server;
let email;

beforeEach(async () => {
  await db.deleteFrom('sign_in_codes').execute();
  server = await buildTestServer({ db });
  email = newEmail();
});

async function getCode() {
  expect((await server.requestCode(email)).statusCode).toBe(204);
  return server.mailbox.get(email);
}

async function signsIn(code) {
  return (await server.tryCode(email, code)).statusCode === 200;
}

function atOnce(times, action) {
  return Promise.all(Array.from({ length: times }, action));
}

function guessWrongly(times, rightCode) {
  return atOnce(times, () => signsIn(rightCode === '111111' ? '222222' : '111111'));
}

function storedCodes() {
  return db.selectFrom('sign_in_codes').selectAll().execute();
}

describe('a code', () => {
  test('works in its last second', async () => {
    const code = await getCode();
    server.passTime({ minutes: 9, seconds: 59 });

    expect(await signsIn(code)).toBe(true);
  });

  test('expires after ten minutes', async () => {
    const code = await getCode();
    server.passTime({ minutes: 10 });

    expect(await signsIn(code)).toBe(false);
  });

  test('works once', async () => {
    const code = await getCode();

    expect([await signsIn(code), await signsIn(code)]).toEqual([true, false]);
  });

  test('works once even when sent many times at once', async () => {
    const code = await getCode();

    const outcomes = await atOnce(12, () => signsIn(code));

    expect(outcomes.filter(Boolean)).toHaveLength(1);
  });

  test('is replaced by a newer one', async () => {
    const older = await getCode();
    server.passTime({ minutes: 1 });
    const newer = await getCode();

    expect([await signsIn(older), await signsIn(newer)]).toEqual([false, true]);
  });

  test('opens no other address', async () => {
    await getCode();
    await server.requestCode('other@example.com');

    expect(await signsIn(server.mailbox.get('other@example.com'))).toBe(false);
  });

  test('is stored only as a hash', async () => {
    const code = await getCode();

    const [{ code_hash }] = await storedCodes();

    expect(code_hash).toHaveLength(32);
    expect(code_hash.includes(code)).toBe(false);
  });

  test.each([
    ['is kept for a day after it expires', 9, 1],
    ['is then swept away', 11, 0],
  ])('%s', async (_what, minutes, count) => {
    await getCode();
    server.passTime({ days: 1, minutes });

    await createTasks(server.services).deleteOldCodes();

    expect(await storedCodes()).toHaveLength(count);
  });
});

describe('guessing', () => {
  async function failTenTimes() {
    for (const guesses of [4, 4, 2]) {
      server.passTime({ minutes: 1 });
      await guessWrongly(guesses, await getCode());
    }
  }

  test('the fifth try can still be right', async () => {
    const code = await getCode();
    await guessWrongly(4, code);

    expect(await signsIn(code)).toBe(true);
  });

  test('five wrong tries use a code up, even when they come at once', async () => {
    const code = await getCode();
    await guessWrongly(5, code);

    expect(await signsIn(code)).toBe(false);
  });

  test('forty guesses at one code count as five failures', async () => {
    await guessWrongly(40, await getCode());

    const [{ failures }] = await storedCodes();

    expect(failures).toHaveLength(5);
  });

  test('after ten failures, even the right code is refused', async () => {
    await failTenTimes();

    const response = await server.tryCode(email, server.mailbox.get(email));

    expect(response.statusCode).toBe(429);
    expect(response.json().message).toMatch(/Too many wrong codes/);
  });

  test('after ten failures, no code is sent for a day', async () => {
    await failTenTimes();
    server.passTime({ hours: 23 });

    expect((await server.requestCode(email)).json().message).toMatch(/Too many wrong codes/);
  });

  test('the address works again the next day', async () => {
    await failTenTimes();
    server.passTime({ hours: 24 });

    expect(await signsIn(await getCode())).toBe(true);
  });

  test('a stranger cannot lock out an address that has no code waiting', async () => {
    await guessWrongly(12);

    expect(await signsIn(await getCode())).toBe(true);
  });
});

describe('sending', () => {
  test('waits thirty seconds between two codes', async () => {
    await getCode();

    server.passTime({ seconds: 29 });
    expect((await server.requestCode(email)).json().code).toBe('tooManyRequests');

    server.passTime({ seconds: 1 });
    expect((await server.requestCode(email)).statusCode).toBe(204);
  });

  test('keeps the first code good when a second is refused', async () => {
    const code = await getCode();
    await server.requestCode(email);

    expect(await signsIn(code)).toBe(true);
  });

  test('mails one code for many requests at once', async () => {
    const responses = await atOnce(12, () => server.requestCode(email));

    expect(responses.filter(({ statusCode }) => statusCode === 204)).toHaveLength(1);
  });

  test('stops at five codes an hour', async () => {
    for (let sent = 0; sent < 5; sent++) {
      await getCode();
      server.passTime({ minutes: 10 });
    }
    expect((await server.requestCode(email)).json().message).toMatch(/ask again in an hour/);

    server.passTime({ minutes: 10 });
    expect((await server.requestCode(email)).statusCode).toBe(204);
  });
});
