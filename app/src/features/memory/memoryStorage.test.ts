import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { openDatabase } from '../../../../test/support/openDatabase';
import { addMemoryItems, listMemoryItems } from './memoryStorage';

const NEW_NOTE = { kind: 'helps', text: 'Swimming' };
const add = (db, note, minute = 200) =>
  addMemoryItems(db, [note], new Date(2027, 0, 8, 0, minute), randomUUID);
const textsIn = async (db) => (await listMemoryItems(db)).map(({ body }) => body.text);

async function fullMemory(contextAt) {
  const { db } = await openDatabase();
  for (let n = 0; n < 100; n++)
    await add(db, { kind: contextAt.includes(n) ? 'context' : 'value', text: `Item ${n}` }, n);
  return db;
}

test('at the cap, the oldest context item makes room', async () => {
  const db = await fullMemory([40, 60]);

  await add(db, NEW_NOTE);

  expect(await textsIn(db)).toHaveLength(100);
  expect(await textsIn(db)).not.toContain('Item 40');
});

test('at the cap with no context item, a new one is refused', async () => {
  const db = await fullMemory([]);

  await expect(add(db, NEW_NOTE)).rejects.toThrow(/full at 100 items/);
});

test('a paused memory stores nothing', async () => {
  const { db, save } = await openDatabase();
  await save('settings', 'memoryPaused', { name: 'memoryPaused', value: true });

  await expect(add(db, NEW_NOTE)).rejects.toThrow(/paused/);

  expect(await textsIn(db)).toEqual([]);
});

test('the same words are kept once', async () => {
  const { db } = await openDatabase();

  await add(db, NEW_NOTE);
  await add(db, NEW_NOTE);

  expect(await textsIn(db)).toEqual(['Swimming']);
});
