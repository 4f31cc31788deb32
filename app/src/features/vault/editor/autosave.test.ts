import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createAutosave } from './autosave';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function editor() {
  const disk = { saved: [], isFull: false, takesMs: 0 };
  const autosave = createAutosave();

  function type(text) {
    autosave.schedule(async () => {
      if (disk.takesMs > 0) await new Promise((resolve) => setTimeout(resolve, disk.takesMs));
      if (disk.isFull) throw new Error('database or disk is full');
      disk.saved.push(text);
    });
  }
  return { autosave, disk, type };
}

test('steady typing is saved within a second, and not at every key', async () => {
  const { disk, type } = editor();

  for (let keys = 1; keys <= 9; keys++) {
    type(keys);
    await vi.advanceTimersByTimeAsync(100);
  }

  expect(disk.saved).toEqual([4, 8]);
});

test('a slow save is not overtaken by the next', async () => {
  const { autosave, disk, type } = editor();
  disk.takesMs = 5000;
  type('older');
  await vi.advanceTimersByTimeAsync(400);

  disk.takesMs = 0;
  type('newer');
  await vi.runAllTimersAsync();

  expect(disk.saved).toEqual(['older', 'newer']);
  expect(autosave.getState().status).toBe('saved');
});

test('a full disk is named', async () => {
  const { autosave, disk, type } = editor();
  disk.isFull = true;
  type('words');

  expect(await autosave.flush()).toBe(false);
  expect(autosave.getState().problem).toMatch(/out of space/);
});

test('trying again saves the newest words, not the ones that failed', async () => {
  const { autosave, disk, type } = editor();
  Object.assign(disk, { isFull: true, takesMs: 100 });
  type('older');
  await vi.advanceTimersByTimeAsync(450);
  type('newer');
  await vi.runAllTimersAsync();

  Object.assign(disk, { isFull: false, takesMs: 0 });
  await autosave.flush();

  expect(disk.saved).toEqual(['newer']);
});
