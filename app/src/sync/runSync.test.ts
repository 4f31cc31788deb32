import { describe, expect, test } from 'vitest';
import { queryOnce } from '../../../dev/localPostgres';
import { moodNoted } from '../../../test/support/moods';
import { signedInPhone } from '../../../test/support/signedInPhone';
import { notesOn, syncAll, twoPhones } from '../../../test/support/twoPhones';
import { findRecord } from '../db/readRecords';
import { applyOrKeepRaw, hasUnreadableVersion } from './unreadableRecords';

const OTHER_DEVICE = '0123456789abcdef';

async function stateOf(phone, id) {
  return (await findRecord(phone.db, 'mood_entries', id)).syncState;
}

test('a mood reaches the other phone', async () => {
  const [a, b] = await twoPhones();
  await a.save('mood_entries', 'one', moodNoted('slept badly'));

  await syncAll(a, b);

  expect(await notesOn(b)).toEqual(['slept badly']);
});

test('one round trip marks it synced', async () => {
  const phone = await signedInPhone();
  await phone.save('mood_entries', 'one', moodNoted(''));

  await phone.sync();

  expect(await stateOf(phone, 'one')).toBe('synced');
  expect(phone.network.bodiesSentTo('/sync')).toHaveLength(1);
});

test('a deletion reaches the other phone', async () => {
  const [a, b] = await twoPhones();
  await a.save('mood_entries', 'one', moodNoted('slept badly'));
  await syncAll(a, b);

  await a.save('mood_entries', 'one', null);
  await syncAll(a, b);

  expect(await notesOn(b)).toEqual([]);
});

test('a NUL and half an emoji arrive as typed', async () => {
  const [a, b] = await twoPhones();
  await a.save('mood_entries', 'one', moodNoted('a\u0000b\ud83d'));

  await syncAll(a, b);

  expect(await notesOn(b)).toEqual(['a\u0000b\ud83d']);
});

test('more than two pages of moods arrive in one run each', async () => {
  const [a, b] = await twoPhones();
  for (let n = 0; n < 1100; n++) await a.save('mood_entries', `mood-${n}`, moodNoted(''));

  await a.sync();
  await b.sync();

  expect(await notesOn(b)).toHaveLength(1100);
});

describe('on a link that drops every 70 KB', () => {
  const MOODS = 400;

  /** Runs sync ten times. Each run's connection lasts for that many bytes. */
  async function syncThroughDrops(phone) {
    let bytesLeft;
    function carry(text) {
      bytesLeft -= text.length;
      if (bytesLeft < 0) throw new TypeError('Network request failed');
      return text;
    }
    phone.network.intercept('/sync', async (send, { body }) => {
      carry(body);
      return new Response(carry(await (await send()).text()));
    });
    for (let run = 0; run < 10; run++) {
      bytesLeft = 70_000;
      await phone.sync().catch(() => {});
    }
  }

  async function twoPhonesWithBacklog() {
    const [a, b] = await twoPhones();
    const mood = moodNoted('x'.repeat(280));
    for (let n = 0; n < MOODS; n++) await a.save('mood_entries', `mood-${n}`, mood);
    return [a, b];
  }

  test('a long queue gets out', async () => {
    const [a, b] = await twoPhonesWithBacklog();

    await syncThroughDrops(a);

    await b.sync();
    expect(await notesOn(b)).toHaveLength(MOODS);
  });

  test('a long history comes in', async () => {
    const [a, b] = await twoPhonesWithBacklog();
    await a.sync();

    await syncThroughDrops(b);

    expect(await notesOn(b)).toHaveLength(MOODS);
  });
});

test('a mood edited while its push is out stays local', async () => {
  const phone = await signedInPhone();
  await phone.save('mood_entries', 'one', moodNoted('first'));
  phone.network.intercept('/sync', async (send) => {
    await phone.save('mood_entries', 'one', moodNoted('second'));
    return send();
  });

  await phone.sync();

  expect(await findRecord(phone.db, 'mood_entries', 'one')).toMatchObject({
    syncState: 'local',
    body: { note: 'second' },
  });
});

test('a push whose answer was lost is sent again without a repeat', async () => {
  const [a, b] = await twoPhones();
  await a.save('mood_entries', 'one', moodNoted('once'));
  const stopLosing = a.network.intercept('/sync', (send) =>
    send().then(() => Promise.reject(new Error('lost'))),
  );
  await expect(a.sync()).rejects.toThrow();

  stopLosing();
  await syncAll(a, b);

  expect(await notesOn(b)).toEqual(['once']);
  expect(await stateOf(a, 'one')).toBe('synced');
});

test.each([429, 500])('a %i leaves the mood local', async (status) => {
  const phone = await signedInPhone();
  await phone.save('mood_entries', 'one', moodNoted(''));
  phone.network.intercept('/sync', () =>
    Response.json({ code: 'busy', message: 'Later.' }, { status }),
  );

  await expect(phone.sync()).rejects.toThrow('Later.');

  expect(await stateOf(phone, 'one')).toBe('local');
});

test.each([
  ['the server rejects', 281],
  ['is too large to send', 5_000_000],
])('a record that %s fails alone', async (_what, noteLength) => {
  const phone = await signedInPhone();
  await phone.save('mood_entries', 'bad', moodNoted('x'.repeat(noteLength)));
  await phone.save('mood_entries', 'good', moodNoted(''));

  await phone.sync();

  expect([await stateOf(phone, 'bad'), await stateOf(phone, 'good')]).toEqual(['failed', 'synced']);
});

test('a phone refills a server that was restored from an old backup', async () => {
  const [a, b] = await twoPhones();
  await a.save('mood_entries', 'one', moodNoted('before the restore'));
  await a.sync();
  await queryOnce(
    process.env.TEST_DATABASE_URL,
    `delete from records where user_id = '${a.userId}';
     delete from pushes where user_id = '${a.userId}';
     update users set last_seq = 0, last_push_token = null where id = '${a.userId}'`,
  );
  await b.save('mood_entries', 'two', moodNoted('after the restore'));

  await syncAll(b, a);

  expect(await notesOn(b)).toEqual(['after the restore', 'before the restore']);
});

test('a server that never knows the cursor ends the run, so that sync backs off', async () => {
  const phone = await signedInPhone();
  phone.network.intercept('/sync', (send) =>
    phone.network.requests.length < 10 ? Response.json({ status: 'unknownCursor' }) : send(),
  );

  await expect(phone.sync()).rejects.toThrow();

  expect(phone.network.requests).toHaveLength(2);
});

test('an edit to a record that a newer app has changed fails, and overwrites nothing', async () => {
  const phone = await signedInPhone();
  const body = { ...moodNoted('newer'), weather: 'rain' };
  await phone.db.transaction((tx) =>
    applyOrKeepRaw(tx, {
      collection: 'mood_entries',
      id: 'one',
      version: { [OTHER_DEVICE]: 1 },
      body,
    }),
  );
  await phone.save('mood_entries', 'one', moodNoted('older'));

  await phone.sync();

  expect(await stateOf(phone, 'one')).toBe('failed');
  expect(phone.network.bodiesSentTo('/sync')[0].changes).toEqual([]);
});

test('a pulled record that only a newer app can read is kept raw', async () => {
  const phone = await signedInPhone();
  const raw = { collection: 'dreams', id: 'one', version: { [OTHER_DEVICE]: 1 }, body: {} };
  phone.network.intercept('/sync', async (send) => {
    const page = await (await send()).json();
    return Response.json({ ...page, records: [raw] });
  });

  await phone.sync();

  expect(await hasUnreadableVersion(phone.db, raw)).toBe(true);
});

test('a record that an older app kept raw is read after the upgrade', async () => {
  const phone = await signedInPhone();
  const raw = {
    collection: 'mood_entries',
    id: 'one',
    version: { [OTHER_DEVICE]: 1 },
    body: moodNoted('kept'),
  };
  await phone.db.transaction((tx) =>
    tx.run('INSERT INTO unreadable_records VALUES (?, ?, ?)', [
      raw.collection,
      raw.id,
      JSON.stringify(raw),
    ]),
  );

  await phone.sync();

  expect(await notesOn(phone)).toEqual(['kept']);
});
