import type { Answers, Imported } from '@self-care/domain/import/imported';
import { ImportError } from '@self-care/domain/import/importError';
import { ARCHIVE_LIMIT, ARCHIVE_TOO_LARGE } from '@self-care/domain/import/limits';
import { readImport } from '@self-care/domain/import/readImport';
import type { DocumentPicker } from '../../device/documentPicker';
import type { Vault } from '../vault/vault';

export type ChosenFile = { read(answers?: Answers): Promise<Imported> };

/** Null if the member closes the picker. The app's copy is plain, and lasts until `signal` aborts. */
export async function chooseFile(
  { files, memberId, random }: Vault,
  picker: DocumentPicker,
  signal: AbortSignal,
): Promise<ChosenFile | null> {
  const path = `${files.cacheFolderOf(memberId)}/import-${random.id()}`;
  const choice = await picker.choose(path, ARCHIVE_LIMIT.bytes);
  if (choice === 'cancelled') return null;
  if (choice === 'tooLarge') throw new ImportError(ARCHIVE_TOO_LARGE);

  // If this fails, the next launch clears the whole folder.
  const discard = () => void files.remove(path).catch(() => undefined);
  if (signal.aborted) discard();
  else signal.addEventListener('abort', discard);

  const source = {
    size: choice.size,
    read: (offset: number, length: number) => files.readAt(path, offset, length),
  };
  return { read: (answers) => readImport(source, answers) };
}
