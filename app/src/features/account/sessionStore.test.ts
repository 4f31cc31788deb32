import { expect, test } from 'vitest';
import { newEmail } from '../../../../test/server/newEmail';
import { moodNoted } from '../../../../test/support/moods';
import { refuseOnceClosed, resumeSession } from '../../../../test/support/session';
import { createSession, revokeSession } from '../../../../test/support/sharedServer';
import { signedInPhone } from '../../../../test/support/signedInPhone';
import { notesOn } from '../../../../test/support/twoPhones';
import { fetchAccount } from '../../api/accountApi';
import { saveRecord } from '../../db/writeRecords';

async function openApp() {
  const phone = await signedInPhone();
  refuseOnceClosed(phone);
  await phone.save('mood_entries', 'first', moodNoted('unsynced'));
  const app = await resumeSession(phone);
  await app.preferences.change({ theme: 'dark', regionCode: 'IE', hasLock: true });
  return { phone, ...app };
}

async function refusedApp() {
  const app = await openApp();
  await revokeSession(app.phone.token);
  await expect(fetchAccount(app.member.api)).rejects.toThrow('sign in again');
  return app;
}

test('a refused token hides the member', async () => {
  const { session } = await refusedApp();

  expect(session.get()).toEqual({ status: 'refused' });
});

test('a save that comes after the refusal is there at the next sign-in', async () => {
  const { phone, session, member } = await refusedApp();

  await member.db.transaction((tx) => saveRecord(tx, 'mood_entries', 'late', moodNoted('late')));

  await session.signIn(await createSession(phone.email));
  expect(await notesOn(session.get().member)).toEqual(['late', 'unsynced']);
});

test('a late refusal of an earlier token leaves the new session alone', async () => {
  const { phone, session, member } = await refusedApp();
  await session.signIn(await createSession(phone.email));

  await expect(fetchAccount(member.api)).rejects.toThrow('sign in again');

  expect(session.get().status).toBe('signedIn');
});

test('after a refusal, the same member keeps their theme and agreements', async () => {
  const { phone, session, preferences } = await refusedApp();

  await session.signIn(await createSession(phone.email));

  expect(preferences.get().preferences).toMatchObject({
    theme: 'dark',
    agreements: expect.anything(),
  });
});

test('after a refusal, another member gets neither the theme nor the agreements', async () => {
  const { session, preferences } = await refusedApp();

  await session.signIn(await createSession(newEmail()));

  expect(preferences.get().preferences).toMatchObject({ theme: 'auto', agreements: null });
});

test('another member sees none of the first one’s records', async () => {
  const { session } = await openApp();
  await session.signOut();

  await session.signIn(await createSession(newEmail()));

  expect(await notesOn(session.get().member)).toEqual([]);
});

test('signing out deletes nothing, synced or not', async () => {
  const { phone, session } = await openApp();
  await session.signOut();

  await session.signIn(await createSession(phone.email));

  expect(await notesOn(session.get().member)).toEqual(['unsynced']);
});

test('signing out outlasts a restart', async () => {
  const { phone, session } = await openApp();

  await session.signOut();

  expect((await resumeSession(phone)).session.get()).toEqual({ status: 'signedOut' });
});

test('signing out leaves the phone only its region and its lock', async () => {
  const { session, preferences } = await openApp();

  await session.signOut();

  expect(preferences.get().preferences).toEqual({
    regionCode: 'IE',
    hasLock: true,
    memberId: null,
    theme: 'auto',
    agreements: null,
  });
});
