import { expect, test, vi } from 'vitest';
import { newEmail } from '../../../../test/server/newEmail';
import { resumeSession, tracesOf } from '../../../../test/support/session';
import { createSession } from '../../../../test/support/sharedServer';
import { signedInPhone } from '../../../../test/support/signedInPhone';
import { deleteAccount, fetchAccount } from '../../api/accountApi';
import { addNewKey } from '../vault/keys/keyring';
import { openMemberDatabase } from './memberDatabase';

const BYTES = new Uint8Array([1]);

async function setDatabaseAside(phone) {
  await phone.secureStore.remove(`database-key.${phone.userId}`);
  await openMemberDatabase(phone, phone.userId);
}

/** It holds a database, two set-aside copies, a Vault key, media and a cached file. */
async function wellUsedPhone() {
  const phone = await signedInPhone();
  await setDatabaseAside(phone);
  await setDatabaseAside(phone);
  await addNewKey(phone.vault);
  await phone.files.write(`${phone.files.mediaFolderOf(phone.userId)}/photo`, BYTES);
  await phone.files.write(`${phone.files.cacheFolderOf(phone.userId)}/memo.m4a`, BYTES);
  return { phone, ...(await resumeSession(phone)) };
}

test('a phone that hears of a deletion made elsewhere keeps nothing but the mark', async () => {
  const { phone, session, member } = await wellUsedPhone();
  await deleteAccount((await signedInPhone({ email: phone.email })).api);

  await expect(fetchAccount(member.api)).rejects.toThrow('deleted');

  await expect.poll(session.get).toEqual({ status: 'deleted' });
  expect(await tracesOf(phone.userId, phone)).toEqual([`deleted-member ${phone.userId}`]);
});

test.each([
  ['secureStore', 'remove'],
  ['databaseFiles', 'remove'],
  ['files', 'eraseMember'],
  ['preferenceStore', 'write'],
])('an erasure cut short at %s.%s finishes at the next launch, offline', async (service, step) => {
  const { phone, session } = await wellUsedPhone();
  vi.spyOn(phone[service], step).mockRejectedValueOnce(new Error('killed'));
  await session.eraseFromPhone();
  expect(await tracesOf(phone.userId, phone)).not.toEqual([]);
  phone.network.setOnline(false);

  await resumeSession(phone);

  expect(await tracesOf(phone.userId, phone)).toEqual([]);
});

test('a download that arrives after the erasure is gone once anyone signs in', async () => {
  const { phone, session } = await wellUsedPhone();
  await session.eraseFromPhone();
  await phone.files.write(`${phone.files.mediaFolderOf(phone.userId)}/late`, BYTES);

  await session.signIn(await createSession(newEmail()));

  expect(await tracesOf(phone.userId, phone)).toEqual([]);
});

test('whoever signs in after an erasure stays signed in at the next launch', async () => {
  const { phone, session } = await wellUsedPhone();
  await session.eraseFromPhone();

  await session.signIn(await createSession(newEmail()));

  expect((await resumeSession(phone)).session.get().status).toBe('signedIn');
});

test('erasing one member leaves all that another has on the phone', async () => {
  const { phone, session } = await wellUsedPhone();
  await session.signOut();
  const before = await tracesOf(phone.userId, phone);
  await session.signIn(await createSession(newEmail()));

  await session.eraseFromPhone();

  expect(await tracesOf(phone.userId, phone)).toEqual(before);
  expect(before).toHaveLength(7);
});
