import { expect, test } from 'vitest';
import { queryOnce } from '../../../dev/localPostgres';
import { moodNoted } from '../../../test/support/moods';
import { signedInPhone } from '../../../test/support/signedInPhone';
import { notesOn, syncAll, twoPhones } from '../../../test/support/twoPhones';
import { readSettings } from '../db/settings';
import { takeNewsOfLoss } from './damagedRecords';

function damage({ userId }, id) {
  return queryOnce(
    process.env.TEST_DATABASE_URL,
    `update records set sealed = set_byte(sealed, 20, get_byte(sealed, 20) # 1)
     where user_id = '${userId}' and id = '${id}'`,
  );
}

/** The old phone holds two moods. The server's copy of the first is damaged. */
async function oldAndNewPhone() {
  const [old, fresh] = await twoPhones();
  await old.save('mood_entries', 'one', moodNoted('damaged'));
  await old.save('mood_entries', 'two', moodNoted('whole'));
  await old.sync();
  await damage(old, 'one');
  return [old, fresh];
}

test('a new phone gets all but the damaged record', async () => {
  const [, fresh] = await oldAndNewPhone();

  await fresh.sync();

  expect(await notesOn(fresh)).toEqual(['whole']);
});

test('a phone that lacks the record has news of the loss, once', async () => {
  const [, fresh] = await oldAndNewPhone();
  const syncAndAsk = () => fresh.sync().then(() => takeNewsOfLoss(fresh.db));

  expect([await syncAndAsk(), await syncAndAsk()]).toEqual([true, false]);
});

test('a phone that holds the record keeps it, and has no loss to tell of', async () => {
  const [old, fresh] = await oldAndNewPhone();

  await syncAll(fresh, old);

  expect(await notesOn(old)).toEqual(['damaged', 'whole']);
  expect(await takeNewsOfLoss(old.db)).toBe(false);
});

test('a phone that had pulled past the record gives it back in its next run', async () => {
  const [old, fresh] = await oldAndNewPhone();
  await fresh.sync();

  await old.sync();
  await fresh.sync();

  expect(await notesOn(fresh)).toEqual(['damaged', 'whole']);
});

/** One phone missed the last change, which is then damaged and found by a third. */
async function staleAndCurrentPhone(lastChange) {
  const [stale, current] = await twoPhones();
  await current.save('mood_entries', 'one', moodNoted('first'));
  await syncAll(current, stale);
  await current.save('mood_entries', 'one', lastChange);
  await current.sync();
  await damage(current, 'one');
  await (await signedInPhone({ email: current.email })).sync();
  return [stale, current];
}

test.each([
  ['edit', moodNoted('second'), ['second']],
  ['deletion', null, []],
])(
  'the latest %s stands, even if an older copy is given back first',
  async (_kind, body, notes) => {
    const [stale, current] = await staleAndCurrentPhone(body);

    await syncAll(stale, current);

    expect([await notesOn(stale), await notesOn(current)]).toEqual([notes, notes]);
  },
);

test('an older consent never takes the place of a damaged withdrawal', async () => {
  const [stale, current] = await twoPhones();
  const consentTo = (value) =>
    current.save('settings', 'guideConsent', { name: 'guideConsent', value });
  await consentTo({ agreedAt: '2027-01-01T00:00:00.000Z', wording: 1, provider: 'Test AI' });
  await syncAll(current, stale);
  await consentTo(null);
  await current.sync();
  await damage(current, 'guideConsent');
  const fresh = await signedInPhone({ email: current.email });

  await syncAll(stale, fresh);

  expect((await readSettings(fresh.db)).guideConsent).toBeUndefined();
});

test('a phone that holds only an older copy has news of the loss', async () => {
  const [stale] = await staleAndCurrentPhone(moodNoted('second'));

  await stale.sync();

  expect(await takeNewsOfLoss(stale.db)).toBe(true);
});
