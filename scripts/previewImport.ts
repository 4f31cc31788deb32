import { open } from 'node:fs/promises';
import type { ImportSource } from '@self-care/domain/import/files/importSource';
import { ImportError } from '@self-care/domain/import/importError';
import { previewOf } from '@self-care/domain/import/previewOf';
import { readImport } from '@self-care/domain/import/readImport';

function stop(sentence: string): never {
  console.error(sentence);
  process.exit(1);
}

const [path, ...extraArguments] = process.argv.slice(2);
if (path === undefined || extraArguments.length > 0) stop('Usage: npm run import:preview -- FILE');

const file = await open(path).catch(({ code }) => stop(`Could not open ${path} (${code}).`));
const source: ImportSource = {
  size: (await file.stat()).size,
  async read(offset, length) {
    const { buffer, bytesRead } = await file.read(new Uint8Array(length), 0, length, offset);
    return buffer.subarray(0, bytesRead);
  },
};

try {
  console.log(JSON.stringify(previewOf(await readImport(source)), null, 2));
} catch (error) {
  if (!(error instanceof ImportError)) throw error;
  stop(error.message);
} finally {
  await file.close();
}
