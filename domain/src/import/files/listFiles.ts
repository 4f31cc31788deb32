import { strFromU8 } from 'fflate';
import { ImportError } from '../importError.ts';
import { collectInTurns } from '../inTurns.ts';
import { ARCHIVE_LIMIT, ARCHIVE_TOO_LARGE } from '../limits.ts';
import { type ImportFile, type ImportSource, readRange } from './importSource.ts';
import { refuseOtherKinds } from './wrongFile.ts';
import { membersOf, readZipDirectory } from './zipDirectory.ts';
import { readZipMember } from './zipMember.ts';

const OPENING_BYTES = 256;
const MAC_CLUTTER = /(^|\/)(__MACOSX\/|\._|\.DS_Store$)/;

/** The files in an archive, or a lone file as a list of one. None of them is read yet. */
export async function listFiles(source: ImportSource): Promise<ImportFile[]> {
  const { size } = source;
  if (size === 0) throw new ImportError('This file is empty, so please export it again.');
  if (size > ARCHIVE_LIMIT.bytes) throw new ImportError(ARCHIVE_TOO_LARGE);

  const opening = strFromU8(await readRange(source, 0, Math.min(size, OPENING_BYTES)), true);
  if (opening.startsWith('PK\x03\x04') || opening.startsWith('PK\x05\x06')) return listZip(source);

  refuseOtherKinds(opening);
  const name = nameByContent(opening);
  return [{ path: name, name, size, read: () => readRange(source, 0, size) }];
}

async function listZip(source: ImportSource): Promise<ImportFile[]> {
  return collectInTurns(membersOf(await readZipDirectory(source)), (member) => {
    const { path, size } = member;
    const name = path.slice(path.lastIndexOf('/') + 1);
    if (name === '' || MAC_CLUTTER.test(path)) return null;
    return { path, name, size, read: () => readZipMember(source, member) };
  });
}

/** The name that a lone file would have in its archive. Its own may have been changed. */
function nameByContent(opening: string): string {
  const opensJson = /^(\xEF\xBB\xBF)?\s*\{\s*"/.test(opening);
  if (opensJson) return 'Journal.json';

  const opensBase64Json = /^e[wy][A-Za-z0-9+/]{30}/.test(opening);
  return opensBase64Json ? 'backup.daylio' : 'export.csv';
}
