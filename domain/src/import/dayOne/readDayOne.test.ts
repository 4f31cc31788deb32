import { expect, test, vi } from 'vitest';
import { journalOf, read, zipOf } from '../testFiles.ts';

async function entryFrom(record) {
  return (await read(journalOf(record))).entries[0];
}

test.each([
  ['Europe/Berlin', '2024-03-10', '00:30'],
  ['America/Los_Angeles', '2024-03-09', '15:30'],
  ['Asia/Kathmandu', '2024-03-10', '05:15'],
  ['GMT+0530', '2024-03-10', '05:00'],
  ['GMT-3', '2024-03-09', '20:30'],
])('an entry written in %s keeps %s %s wherever the phone is', async (timeZone, date, time) => {
  vi.stubEnv('TZ', 'Pacific/Kiritimati');
  const entry = await entryFrom({ creationDate: '2024-03-09T23:30:00Z', timeZone });

  expect(entry).toMatchObject({ date, time, instant: '2024-03-09T23:30:00.000Z' });
});

test.each(['2024-03-05 20:30:00', '2024-03-06T02:00:00+05:30', '2024-03-05T21:30:00.000+0100'])(
  '%s is read as the same instant',
  async (creationDate) => {
    vi.stubEnv('TZ', 'Asia/Tokyo');

    expect((await entryFrom({ creationDate })).instant).toBe('2024-03-05T20:30:00.000Z');
  },
);

test('an all-day entry has its own zone’s date and no time', async () => {
  const entry = await entryFrom({ creationDate: '1951-10-16T23:00:00Z', isAllDay: true });

  expect(entry).toMatchObject({ date: '1951-10-17', time: null });
});

test.each([['Mars/Olympus'], [null]])('no time is invented for the zone %j', async (timeZone) => {
  expect(await read(journalOf({ timeZone }))).toMatchObject({
    entries: [{ date: '2024-03-05', time: null }],
    problems: [{ reason: expect.stringContaining('time zone is unknown') }],
  });
});

test.each([
  [{ creationDate: '2024-02-30T10:00:00Z' }, /date/],
  [{ creationDate: null }, /date/],
  [{ text: { words: 'Lost' } }, /damaged/],
])('an entry with %j is reported, and the rest read', async (record, reason) => {
  const { entries, problems } = await read(journalOf({}, record));

  expect(entries).toHaveLength(1);
  expect(problems).toEqual([{ place: 'Entry 2', reason: expect.stringMatching(reason) }]);
});

test('every journal in a zip is read', async () => {
  const zip = zipOf({
    'Days.json': journalOf({ uuid: 'A', text: '# Day' }),
    'Dreams.json': journalOf({ uuid: 'B', text: '# Dream' }),
  });

  expect((await read(zip)).entries).toMatchObject([{ title: 'Day' }, { title: 'Dream' }]);
});

test('a broken journal is reported by name, and the other read', async () => {
  const { entries, problems } = await read(zipOf({ 'Days.json': '{"en', 'J.json': journalOf({}) }));

  expect(entries).toHaveLength(1);
  expect(problems).toMatchObject([{ place: 'Days.json' }]);
});

test('places are left out, and the report says so once', async () => {
  const location = { placeName: 'Harbour Clinic' };
  const imported = await read(journalOf({ location }, { location }));

  expect(JSON.stringify(imported)).not.toContain('Harbour');
  expect(imported.problems).toMatchObject([{ reason: expect.stringContaining('Places') }]);
});
