import { expect, test } from 'vitest';
import { addEntry, phoneWithVault } from '../../../test/support/vault';
import { stoppableApi } from './stoppableApi';
import { uploadMedia } from './uploadMedia';

test('a stop ends a run of uploads at the request that is out', async () => {
  const phone = await phoneWithVault();
  await addEntry(phone, { recordings: ['one', 'two'] });
  await addEntry(phone, { recordings: ['three'] });
  const api = stoppableApi(phone.api);
  phone.network.intercept('/media/uploads', (send) => send().finally(api.stop));
  phone.network.requests.length = 0;

  await expect(uploadMedia({ db: phone.db, api }, phone.files, () => {})).rejects.toThrow();

  expect(phone.network.requests.map(({ path }) => path)).toEqual(['/media/uploads']);
});
