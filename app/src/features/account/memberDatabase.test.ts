import { expect, test } from 'vitest';
import { createPhone } from '../../../../test/support/createPhone';
import { openMemberDatabase } from './memberDatabase';

test('a database restored without its key is set aside, not overwritten', async () => {
  const phone = createPhone();
  await openMemberDatabase(phone, 'member');
  const [restoredFile] = phone.databaseFiles.files.values();
  phone.secureStore.values.clear();

  await openMemberDatabase(phone, 'member');

  expect([...phone.databaseFiles.files.values()]).toEqual([restoredFile, expect.anything()]);
});

test('a keychain that fails to read is an error, and no new key is made', async () => {
  const phone = createPhone();
  await openMemberDatabase(phone, 'member');
  const keysBefore = [...phone.secureStore.values];
  phone.secureStore.read = () => Promise.reject(new Error('locked'));

  await expect(openMemberDatabase(phone, 'member')).rejects.toThrow('locked');

  expect([...phone.secureStore.values]).toEqual(keysBefore);
});
