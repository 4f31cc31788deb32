import { expect, test } from 'vitest';
import { walk } from '../../../../test/support/library';
import { phoneWithJourney } from '../../../../test/support/livedInPhone';
import { saveSettings } from '../../../../test/support/saveSettings';
import { onboardedPhone } from '../../../../test/support/signedInPhone';
import { exportOf, importInto, planFor, zipFrom } from '../../../../test/support/transfer';
import { bodiesOn } from '../../../../test/support/twoPhones';
import { readSettings } from '../../db/settings';
import { readBringUp, saveBringUp } from '../brief/briefStorage';
import { CONSENT_WORDING } from '../guide/consentWording';
import { forgetModule } from '../journey/forgetModule';
import { savePlace } from '../lesson/lessonStorage';

const agreedAt = '2027-01-02T00:00:00.000Z';
const guideConsent = { agreedAt, wording: CONSENT_WORDING, provider: 'Test AI' };

const zipWith = (settings) => zipFrom((old) => saveSettings(old, settings));

test('a preference comes back unasked where none has been chosen', async () => {
  const phone = await onboardedPhone();

  await importInto(phone, await zipWith({ theme: 'dark' }));

  expect((await readSettings(phone.db)).theme).toBe('dark');
});

test('a file alone grants no consent, and changes no setting that was chosen here', async () => {
  const phone = await onboardedPhone();
  await saveSettings(phone, { memoryPaused: true, regionCode: 'US' });

  await importInto(phone, await zipWith({ guideConsent, memoryPaused: false, regionCode: 'GB' }));

  const settings = await readSettings(phone.db);
  expect(settings).toMatchObject({ memoryPaused: true, regionCode: 'US' });
  expect(settings).not.toHaveProperty('guideConsent');
});

test('the member can take one of the file’s settings and keep another of their own', async () => {
  const zip = await zipWith({ regionCode: 'IE', concerns: ['sleep'] });
  const phone = await onboardedPhone({ concerns: ['anxiety'] });

  await importInto(phone, zip, { accepted: ['regionCode'] });

  expect(await readSettings(phone.db)).toMatchObject({ regionCode: 'IE', concerns: ['anxiety'] });
});

test('a consent for another provider is not offered, and the report says so', async () => {
  const zip = await zipWith({ guideConsent: { ...guideConsent, provider: 'Another' } });

  const { records, problems } = await planFor(await onboardedPhone(), zip);

  expect(records.map(({ id }) => id)).not.toContain('guideConsent');
  expect(problems).toMatchObject([{ place: 'An agreement that you gave before' }]);
});

test('a consent that is left out does not count as here already', async () => {
  const phone = await onboardedPhone();
  const old = await onboardedPhone();
  const before = await planFor(phone, (await exportOf(old)).zip);
  await saveSettings(old, { guideConsent: { ...guideConsent, provider: 'Another' } });

  const after = await planFor(phone, (await exportOf(old)).zip);

  expect(after.heldCount).toBe(before.heldCount);
});

test.each([
  ['has other words', 'Here', [], 'Here'],
  ['has other words', 'Here', ['addToDraft'], 'Here\n\nFrom the file'],
  ['was cleared', '', [], ''],
  ['was cleared', '', ['bringBack'], 'From the file'],
])('a draft that %s (%j), with %j accepted, reads %j', async (_, held, accepted, expected) => {
  const zip = await zipFrom((old) => saveBringUp(old.db, 'From the file'));
  const phone = await onboardedPhone();
  await saveBringUp(phone.db, held);

  await importInto(phone, zip, { accepted });

  expect(await readBringUp(phone.db)).toBe(expected);
});

test('the place in a lesson that was forgotten stays out with it', async () => {
  const phone = await phoneWithJourney();
  await walk(phone, 1);
  const [{ moduleId, lessonId }] = await bodiesOn(phone, 'lesson_progress');
  await savePlace(phone.db, lessonId, 0.5);
  const { zip } = await exportOf(phone);
  await forgetModule(phone, phone.files, moduleId, phone.clock.now());

  await importInto(phone, zip);

  expect(await phone.db.all('SELECT * FROM reading_places')).toEqual([]);
});
