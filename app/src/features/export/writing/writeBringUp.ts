import type { Archive } from '@self-care/domain/export/archive';
import type { Reader } from '../../../db/database';
import { readBringUp } from '../../brief/briefStorage';

/** The words for a brief are the member's writing too, though they are no record and never sync. */
export async function writeBringUp(db: Reader, archive: Archive): Promise<void> {
  const text = (await readBringUp(db)).trim();
  if (text !== '') await archive.add('What I want to bring up.txt', `${text}\n`);
}
