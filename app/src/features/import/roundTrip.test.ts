import { phoneValue } from '@self-care/domain/export/phoneOnly';
import { collectionNames } from '@self-care/domain/records/collections';
import { setting } from '@self-care/domain/records/setting';
import { expect, test } from 'vitest';
import { livedInPhone, phoneWithJourney } from '../../../../test/support/livedInPhone';
import { saveSettings } from '../../../../test/support/saveSettings';
import { entriesOn, exportOf, planFor, savePlan } from '../../../../test/support/transfer';
import { bodiesOn } from '../../../../test/support/twoPhones';
import { phoneState } from '../../db/phoneState';
import { readSettings } from '../../db/settings';
import { saveBringUp } from '../brief/briefStorage';
import { CONSENT_WORDING } from '../guide/consentWording';
import { saveDraft } from '../guide/draftStorage';
import { savePlace } from '../lesson/lessonStorage';
import { prefersOwnPace } from '../moments/momentStorage';

// The names come from the schemas, so anything new fails here until it makes the round trip.
const SECRETS = ['vault_keys', 'idSecret'];
const isNoSecret = (name) => !SECRETS.includes(name);
const namesIn = (union) => union.options.map(({ shape }) => shape.name.value);

const LONG_AGO = '2025-02-03T10:00:00.000Z';

/** A phone with some of everything, and a new account that took all that its export offered. */
async function afterMoving() {
  const old = await livedInPhone();
  await saveSettings(old, {
    onboardedAt: LONG_AGO,
    disclaimer: { agreedAt: LONG_AGO, wording: 1 },
    healthDataConsent: { agreedAt: LONG_AGO, wording: 1 },
    guideConsent: { agreedAt: LONG_AGO, wording: CONSENT_WORDING, provider: 'Test AI' },
    regionCode: 'IE',
    memoryPaused: true,
    moodReminderTimes: ['08:00', '21:30'],
    compassReminder: { isoWeekday: 7, localTime: '18:00' },
  });
  await saveBringUp(old.db, 'My sister\nSleep ');
  await saveDraft(old.db, 'I was going to say');
  await old.db.transaction((tx) => prefersOwnPace.write(tx, true));
  await savePlace(old.db, 'a-lesson', 0.4);

  const { zip } = await exportOf(old);
  const fresh = await phoneWithJourney({ concerns: ['sleep'] });
  const plan = await planFor(fresh, zip);
  await savePlan(fresh, plan, { accepted: plan.records.map(({ offer }) => offer) });
  return { old, fresh, zip };
}

async function recordsOn(phone, collection) {
  if (collection === 'vault_entries') return entriesOn(phone);
  return (await bodiesOn(phone, collection)).filter(({ name }) => isNoSecret(name));
}

test('every record of every collection comes back, with its media', async () => {
  const { old, fresh } = await afterMoving();

  for (const name of collectionNames.filter(isNoSecret)) {
    const exported = await recordsOn(old, name);
    expect(exported, name).not.toEqual([]);
    expect(await recordsOn(fresh, name), name).toEqual(expect.arrayContaining(exported));
  }
});

test('every setting comes back', async () => {
  const { old, fresh } = await afterMoving();
  const [before, after] = [await readSettings(old.db), await readSettings(fresh.db)];

  for (const name of namesIn(setting).filter(isNoSecret)) {
    expect(before[name], name).toBeDefined();
    expect(after[name], name).toEqual(before[name]);
  }
});

test('every draft and preference that never syncs comes back', async () => {
  const { old, fresh } = await afterMoving();

  for (const name of namesIn(phoneValue)) {
    const { read } = phoneState(name);
    expect(await read(old.db), name).not.toBeNull();
    expect(await read(fresh.db), name).toEqual(await read(old.db));
  }
});

test('a place in a lesson comes back', async () => {
  const { fresh } = await afterMoving();

  expect(await fresh.db.all('SELECT * FROM reading_places')).toEqual([
    { lesson_id: 'a-lesson', share: 0.4 },
  ]);
});

test('importing it again has nothing to add, to ask or to report', async () => {
  const { fresh, zip } = await afterMoving();

  expect(await planFor(fresh, zip)).toMatchObject({
    records: [],
    entries: [],
    values: [],
    places: [],
    problems: [],
  });
});
