import { ImportError, LostSourceError } from '../importError.ts';

/** The file that the member picked. It may be far larger than the phone's memory. */
export type ImportSource = {
  size: number;
  read(offset: number, length: number): Promise<Uint8Array>;
};

/** A file inside an archive, or the picked file itself. */
export type ImportFile = {
  path: string;
  name: string;
  /** Once inflated. Reading never gives more, so a limit can be checked beforehand. */
  size: number;
  read(): Promise<Uint8Array>;
};

export const DAMAGED = 'This file is damaged or was only partly copied, so please export it again.';
const UNREADABLE = 'This file couldn’t be opened, so save a copy on this phone and choose that.';

export async function readRange(
  source: ImportSource,
  offset: number,
  length: number,
): Promise<Uint8Array> {
  if (offset < 0 || offset + length > source.size) throw new ImportError(DAMAGED);

  const bytes = await source.read(offset, length).catch((cause: unknown) => {
    throw new LostSourceError(UNREADABLE, { cause });
  });
  if (bytes.length !== length) throw new ImportError(DAMAGED);
  return bytes;
}
