import { expect, test } from 'vitest';
import { withCheckedWrites } from './checkedWrites';

/** As in expo-secure-store on Android: memory always changes, and only a removal can reject. */
function androidStore() {
  const memory = new Map();
  const disk = { isFull: false, saved: {} };

  function commit() {
    if (!disk.isFull) disk.saved = Object.fromEntries(memory);
    return !disk.isFull;
  }

  const store = withCheckedWrites({
    read: async (name) => memory.get(name) ?? null,
    async write(name, value) {
      memory.set(name, value);
      commit();
    },
    async remove(name) {
      memory.delete(name);
      if (!commit()) throw new Error('Could not delete the item');
    },
  });
  return { store, disk };
}

test('a write leaves its value on the disk, and nothing else', async () => {
  const { store, disk } = androidStore();

  await store.write('key', 'new');

  expect(disk.saved).toEqual({ key: 'new' });
});

test('a write that does not reach the disk is an error', async () => {
  const { store, disk } = androidStore();
  await store.write('key', 'old');
  disk.isFull = true;

  await expect(store.write('key', 'new')).rejects.toThrow();
});

test('a first value that was not saved cannot be read back', async () => {
  const { store, disk } = androidStore();
  disk.isFull = true;

  await store.write('key', 'new').catch(() => {});

  expect(await store.read('key')).toBeNull();
});

test('a value that could not be replaced still reads as it did', async () => {
  const { store, disk } = androidStore();
  await store.write('key', 'old');
  disk.isFull = true;

  await store.write('key', 'new').catch(() => {});

  expect(await store.read('key')).toBe('old');
});
