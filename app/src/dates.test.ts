import { expect, test, vi } from 'vitest';
import { describeDay, shiftDay } from './dates';

test.each(['Pacific/Pago_Pago', 'America/Los_Angeles', 'UTC', 'Pacific/Kiritimati'])(
  '3 November is 3 November in %s',
  (zone) => {
    vi.stubEnv('TZ', zone);

    expect(describeDay('2026-11-03', '2027-01-08')).toBe('3 November 2026');
  },
);

test('the day after a 25-hour day is the next date', () => {
  vi.stubEnv('TZ', 'Europe/Berlin');

  expect(shiftDay('2026-10-25', 1)).toBe('2026-10-26');
});
