import { expect, test } from 'vitest';
import { startDeadService } from '../test/server/startDeadService.ts';
import { requireFreePorts } from './requireFreePorts.ts';

test('a port that is taken is named with the setting that moves it', async () => {
  const [host, taken] = (await startDeadService()).split(':');

  await expect(requireFreePorts(host, { PORT: 0, PHONE_PORT: Number(taken) })).rejects.toThrow(
    `Port ${taken} is taken: stop what is on it, or set PHONE_PORT.`,
  );
});
