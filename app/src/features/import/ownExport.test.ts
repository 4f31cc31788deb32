import { backupOf } from '@self-care/domain/import/testFiles';
import { randomBytes } from 'node:crypto';
import { expect, test } from 'vitest';
import { nextStepOn, walk } from '../../../../test/support/library';
import {
  aMemory,
  aMessage,
  aSnapshot,
  livedInPhone,
  phoneWithJourney,
} from '../../../../test/support/livedInPhone';
import { moodNoted, withMoods } from '../../../../test/support/moods';
import { saveSettings } from '../../../../test/support/saveSettings';
import { onboardedPhone } from '../../../../test/support/signedInPhone';
import {
  deleteAll,
  entriesOn,
  exportOf,
  exportParts,
  importInto,
  planFor,
  zipFrom,
} from '../../../../test/support/transfer';
import { bodiesOn, notesOn } from '../../../../test/support/twoPhones';
import {
  addEntry,
  recoveredPhone,
  setUpVault,
  syncedPhone,
  textsOn,
} from '../../../../test/support/vault';
import { listRecords } from '../../db/readRecords';
import { readSettings } from '../../db/settings';
import { listActiveValues, listValues } from '../compass/valueStorage';
import { progressIdOf, startLesson } from '../journey/progressStorage';
import { findEntry } from '../vault/entries/readEntries';
import { readMedia } from '../vault/media/readMedia';

/** A lived-in phone, and another account's phone that has imported its export. */
async function afterMoving() {
  const old = await livedInPhone();
  const { zip } = await exportOf(old);
  const fresh = await phoneWithJourney();
  await importInto(fresh, zip);
  return { old, fresh };
}

test('what was imported syncs to the member’s next phone, media included', async () => {
  const { old, fresh } = await afterMoving();

  const next = await recoveredPhone(await setUpVault(fresh));

  expect(await notesOn(next)).toEqual(['=Long day 😀']);
  expect(await entriesOn(next)).toEqual(await entriesOn(old));
});

test('a large recording comes back byte for byte', async () => {
  const sound = randomBytes(1_500_000);
  const zip = await zipFrom((old) => addEntry(old, { id: 'memo', recordings: [sound] }));
  const phone = await onboardedPhone();

  await importInto(phone, zip);

  const [path] = (await findEntry(phone.vault, 'memo')).mediaPaths;
  expect(sound.equals(await readMedia(phone.vault, path))).toBe(true);
});

test('a clean install of the same account gets only what had never synced', async () => {
  const old = await livedInPhone();
  const fresh = await recoveredPhone(old);
  old.network.setOnline(false);
  await addEntry(old, { text: 'Written offline', photos: ['a tunnel'] });

  const { saved } = await importInto(fresh, (await exportOf(old)).zip);

  expect(saved).toMatchObject({ moods: 0, entries: 1, photos: 1, otherRecords: 0 });
  expect(await entriesOn(fresh)).toEqual(await entriesOn(old));
});

test('after a lost phrase, readable entries come back once, beside the locked ones', async () => {
  const old = await setUpVault(await onboardedPhone());
  await addEntry(old, { text: 'Kept safe' });
  const { zip } = await exportOf(old);
  const fresh = await setUpVault(await syncedPhone(old));

  await importInto(fresh, zip);
  await importInto(fresh, zip);

  expect(await textsOn(fresh)).toEqual(['Kept safe', 'keyMissing']);
});

test('lesson progress gets ids from the new account’s own secret', async () => {
  const { fresh } = await afterMoving();
  const { idSecret } = await readSettings(fresh.db);

  const [{ id, body }] = await listRecords(fresh.db, 'lesson_progress', '');

  expect(id).toBe(progressIdOf(idSecret, body.lessonId));
});

test('a Daylio backup adds nothing to an account that got it by way of an export', async () => {
  const backup = backupOf([{ note: 'Long. '.repeat(60) }]);
  const phone = await onboardedPhone();
  await importInto(phone, await zipFrom((old) => importInto(old, backup)));

  const [{ vaultEntryId }] = await bodiesOn(phone, 'mood_entries');

  expect(await entriesOn(phone)).toMatchObject([{ id: vaultEntryId }]);
  expect(await planFor(phone, backup)).toMatchObject({ records: [], entries: [] });
});

test('a conflict copy of an imported mood survives beside its original', async () => {
  const zip = await zipFrom(async (old) => {
    await importInto(old, backupOf([{ note: 'First' }]));
    const [mood] = await bodiesOn(old, 'mood_entries');
    await old.save('mood_entries', 'copy', { ...mood, note: 'Second' });
  });
  const phone = await onboardedPhone();

  await importInto(phone, zip);

  expect(await notesOn(phone)).toEqual(['First', 'Second']);
});

test('a Journey that has begun here keeps its plan, and gains the finished lessons', async () => {
  const { zip } = await exportOf(await livedInPhone());
  const phone = await phoneWithJourney({ concerns: ['sleep'] });
  await walk(phone, 1);
  const plans = await bodiesOn(phone, 'journey_plans');

  await importInto(phone, zip);

  expect(await bodiesOn(phone, 'journey_plans')).toEqual(plans);
  expect(await bodiesOn(phone, 'lesson_progress')).toHaveLength(3);
});

test('a plan comes back even if none of its lessons was opened', async () => {
  const old = await phoneWithJourney();
  const phone = await phoneWithJourney({ concerns: ['sleep'] });

  await importInto(phone, (await exportOf(old)).zip);

  expect(await bodiesOn(phone, 'journey_plans')).toEqual(await bodiesOn(old, 'journey_plans'));
});

test('a lesson that is only started here becomes finished', async () => {
  const { zip } = await exportOf(await livedInPhone());
  const phone = await phoneWithJourney();
  const { moduleId, lessonId, title, framework } = await nextStepOn(phone);
  await startLesson(phone.db, { moduleId, lessonId, title, framework });

  await importInto(phone, zip);

  const progress = await bodiesOn(phone, 'lesson_progress');
  expect(progress.map(({ completed }) => completed !== null)).toEqual([true, true]);
});

test('a week that has its own check-in here keeps it, and gains the file’s note', async () => {
  const zip = await zipFrom((old) => old.save('compass_snapshots', '2027-01-04', aSnapshot('Old')));
  const phone = await onboardedPhone();
  const newer = aSnapshot('New', { createdAt: '2027-01-07T10:00:00.000Z' });
  await phone.save('compass_snapshots', '2027-01-04', newer);

  await importInto(phone, zip);

  expect(await bodiesOn(phone, 'compass_snapshots')).toEqual([{ ...newer, note: 'New\n\nOld' }]);
});

test('nothing goes into the guide’s memory while it is paused', async () => {
  const zip = await zipFrom((old) => old.save('memory_items', 'walks', aMemory('Walking helps')));
  const phone = await onboardedPhone();
  await saveSettings(phone, { memoryPaused: true });

  await importInto(phone, zip);

  expect(await bodiesOn(phone, 'memory_items')).toEqual([]);
});

test('a full memory takes no more, and the report says so', async () => {
  const zip = await zipFrom((old) => old.save('memory_items', 'walks', aMemory('Walking helps')));
  const phone = await onboardedPhone();
  for (let at = 0; at < 100; at++) await phone.save('memory_items', `m${at}`, aMemory(`${at}`));

  expect((await planFor(phone, zip)).problems).toMatchObject([
    { reason: 'Memory is full at 100, so one item couldn’t be added.' },
  ]);
});

test('values that the Compass has no room for come in set aside', async () => {
  const old = await onboardedPhone({ values: ['Rest', 'Play', 'Faith', 'Art', 'Home', 'Humour'] });
  const phone = await onboardedPhone({ values: ['Kindness', 'Family', 'Health', 'rest'] });

  await importInto(phone, (await exportOf(old)).zip);

  expect(await listActiveValues(phone.db)).toHaveLength(7);
  expect(await listValues(phone.db)).toHaveLength(9);
});

test('later messages of a deleted conversation stay out with it', async () => {
  const { old, fresh } = await afterMoving();
  await deleteAll(fresh, 'conversations');
  await deleteAll(fresh, 'messages');
  await old.save('messages', 'third', aMessage(2, 'user', 'One more thing'));

  await importInto(fresh, (await exportOf(old)).zip);

  expect(await bodiesOn(fresh, 'messages')).toEqual([]);
});

test.each([{ bytes: 30_000 }, { textBytes: 4000 }, { files: 8 }])(
  'an export past %o comes in parts, which give everything back in any order',
  async (limit) => {
    const old = await onboardedPhone();
    await withMoods(Array.from({ length: 30 }, (_, at) => moodNoted(`Note ${at}`)))(old);
    for (const letter of 'abcdef') await addEntry(old, { photos: [letter.repeat(5000)] });
    const limits = { bytes: Infinity, textBytes: Infinity, files: Infinity, ...limit };
    const parts = await exportParts(old, { limits });
    const fresh = await onboardedPhone();

    for (const { zip } of parts.toReversed()) await importInto(fresh, zip);

    expect(parts[2].name).toBe('Self Care export 2027-01-08 part 3.zip');
    expect(await notesOn(fresh)).toEqual(await notesOn(old));
    expect(await entriesOn(fresh)).toEqual(await entriesOn(old));
  },
);
