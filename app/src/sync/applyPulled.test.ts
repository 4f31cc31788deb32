import { expect, test } from 'vitest';
import { moodNoted } from '../../../test/support/moods';
import { bodiesOn, notesOn, syncAll, twoPhones } from '../../../test/support/twoPhones';
import { deleteOpened, saveEdit } from '../db/writeRecords';

/** Both phones change one record while apart. The first reaches the server first. */
async function conflict(collection, id, firstBody, secondBody) {
  const [a, b] = await twoPhones();
  await a.save(collection, id, firstBody);
  await b.save(collection, id, secondBody);
  await syncAll(a, b);
  return [a, b];
}

test('two edits of one mood both survive on both phones', async () => {
  const [a, b] = await conflict('mood_entries', 'one', moodNoted('mine'), moodNoted('yours'));

  expect(await notesOn(a)).toEqual(['mine', 'yours']);
  expect(await notesOn(b)).toEqual(['mine', 'yours']);
});

test('equal content merges without a copy, whatever the order of its keys', async () => {
  const reordered = Object.fromEntries(Object.entries(moodNoted('same')).reverse());

  const [a] = await conflict('mood_entries', 'one', moodNoted('same'), reordered);

  expect(await notesOn(a)).toEqual(['same']);
});

test.each([
  ['first', moodNoted('edited'), null],
  ['second', null, moodNoted('edited')],
])('an edit that arrives %s beats a deletion', async (_order, first, second) => {
  const [a, b] = await conflict('mood_entries', 'one', first, second);

  expect([await notesOn(a), await notesOn(b)]).toEqual([['edited'], ['edited']]);
});

const memory = {
  kind: 'helps',
  text: 'Walking',
  sourceMessageId: null,
  localDate: '2027-01-08',
  updatedAt: '2027-01-08T09:00:00.000Z',
};

test.each([
  ['first', null, memory],
  ['second', memory, null],
])('in guide memory, a deletion that arrives %s beats an edit', async (_order, first, second) => {
  const [a, b] = await conflict('memory_items', 'one', first, second);

  expect([await bodiesOn(a, 'memory_items'), await bodiesOn(b, 'memory_items')]).toEqual([[], []]);
});

test('pausing memory wins even when it reaches the server second', async () => {
  const name = 'memoryPaused';

  const [a] = await conflict('settings', name, { name, value: false }, { name, value: true });

  expect(await bodiesOn(a, 'settings')).toEqual([{ name, value: true }]);
});

test('a pause that met an equal one still beats the other phone’s resuming', async () => {
  const name = 'memoryPaused';
  const [a, b] = await twoPhones();
  await a.save('settings', name, { name, value: true });
  await a.sync();
  await a.save('settings', name, { name, value: false });
  await b.save('settings', name, { name, value: true });

  await syncAll(b, a);

  expect(await bodiesOn(b, 'settings')).toEqual([{ name, value: true }]);
});

test('for an ordinary setting the server’s stands', async () => {
  const name = 'theme';

  const [, b] = await conflict('settings', name, { name, value: 'dark' }, { name, value: 'light' });

  expect(await bodiesOn(b, 'settings')).toEqual([{ name, value: 'dark' }]);
});

test('an open editor does not save over a change pulled underneath it', async () => {
  const [a, b] = await twoPhones();
  const opened = await a.save('mood_entries', 'one', moodNoted('first'));
  await syncAll(a, b);
  await b.save('mood_entries', 'one', moodNoted('other phone'));
  await syncAll(b, a);

  await a.db.transaction((tx) => saveEdit(tx, 'mood_entries', opened, moodNoted('editor')));

  expect(await notesOn(a)).toEqual(['editor', 'other phone']);
});

test('an open editor carries on in the conflict copy of its own earlier save', async () => {
  const [a, b] = await twoPhones();
  const opened = await a.save('mood_entries', 'one', moodNoted('edi'));
  await b.save('mood_entries', 'one', moodNoted('other phone'));
  await syncAll(b, a);

  await a.db.transaction((tx) => saveEdit(tx, 'mood_entries', opened, moodNoted('editor')));

  expect(await notesOn(a)).toEqual(['editor', 'other phone']);
});

function pressDelete({ db }, opened) {
  return db.transaction((tx) => deleteOpened(tx, 'mood_entries', opened));
}

test('an open editor does not delete a change pulled underneath it', async () => {
  const [a, b] = await twoPhones();
  const opened = await a.save('mood_entries', 'one', moodNoted('first'));
  await syncAll(a, b);
  await b.save('mood_entries', 'one', moodNoted('other phone'));
  await syncAll(b, a);

  await expect(pressDelete(a, opened)).rejects.toThrow('changed on another phone');

  expect(await notesOn(a)).toEqual(['other phone']);
});

test('an open editor deletes the conflict copy of its own earlier save', async () => {
  const [a, b] = await twoPhones();
  const opened = await a.save('mood_entries', 'one', moodNoted('editor'));
  await b.save('mood_entries', 'one', moodNoted('other phone'));
  await syncAll(b, a);

  await pressDelete(a, opened);

  expect(await notesOn(a)).toEqual(['other phone']);
});
