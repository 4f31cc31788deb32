import { expect, test, vi } from 'vitest';
import { serverUrl } from '../../../test/support/sharedServer';
import { fetchAccount } from './accountApi';
import { createApi } from './api';
import { UnreachableError } from './apiErrors';

test('our own server’s 401 ends the session', async () => {
  const onSessionEnd = vi.fn();
  const api = createApi({ url: serverUrl(), fetch }, { token: 'unknown', onSessionEnd });

  await expect(fetchAccount(api)).rejects.toThrow();

  expect(onSessionEnd).toHaveBeenCalledWith('sessionRefused');
});

test('a 401 from a hotel’s sign-in page only means unreachable', async () => {
  const onSessionEnd = vi.fn();
  const hotel = {
    url: '',
    fetch: async () => new Response('<h1>Room number?</h1>', { status: 401 }),
  };

  await expect(fetchAccount(createApi(hotel, { token: 'good', onSessionEnd }))).rejects.toThrow(
    UnreachableError,
  );

  expect(onSessionEnd).not.toHaveBeenCalled();
});
