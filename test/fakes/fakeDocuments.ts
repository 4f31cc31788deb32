import { posix } from 'node:path';
import { bytesOf } from './bytes';

/** The "PDF" holds its HTML, so that a test can read it. */
export function fakePdf(files) {
  return { write: (path, html) => files.write(path, bytesOf(html)) };
}

/** `shared` holds a `{ name, bytes }` for each file, and a `{ text }` for each text. */
export function fakeSharing(files) {
  const shared = [];
  return {
    shared,
    async shareFile(path) {
      shared.push({ name: posix.basename(path), bytes: await files.read(path) });
      await files.remove(path);
    },
    shareText: async (text) => void shared.push({ text }),
  };
}

/** Set `chosen` to `{ name, content }`, with a `size` to make it seem larger. Null cancels. */
export function fakeDocumentPicker(files) {
  const picker = {
    chosen: null,
    async choose(path, maxBytes) {
      if (!picker.chosen) return 'cancelled';
      const bytes = bytesOf(picker.chosen.content);
      const { name, size = bytes.length } = picker.chosen;
      if (size > maxBytes) return 'tooLarge';
      await files.write(path, bytes);
      return { name, size };
    },
  };
  return picker;
}
