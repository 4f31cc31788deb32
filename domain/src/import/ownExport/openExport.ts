import { z } from 'zod';
import {
  FORMAT_VERSION,
  type Manifest,
  manifest,
  MANIFEST_NAME,
  RECORDS_FOLDER,
  type TableName,
} from '../../export/format.ts';
import { DAMAGED, type ImportFile } from '../files/importSource.ts';
import { parseJson, readText, refuseTooMuchText } from '../files/readText.ts';
import { ImportError } from '../importError.ts';

const SEVERAL_EXPORTS = 'This zip holds more than one export, so import them one at a time.';
const NEWER_APP = 'This export was made by a newer version of the app, so update this one first.';

const RECORD_FILE = new RegExp(`^${RECORDS_FOLDER}/\\w+-\\d+\\.json$`);

const newerManifest = z.object({ version: z.number().gt(FORMAT_VERSION) });

export type OpenedExport = Manifest & {
  fileAt(path: string): ImportFile | undefined;
  recordFilesOf(table: TableName): ImportFile[];
};

async function readManifest(file: ImportFile): Promise<Manifest> {
  const json = await parseJson(await readText(file));
  if (newerManifest.safeParse(json).success) throw new ImportError(NEWER_APP);
  const parsed = manifest.safeParse(json);
  if (!parsed.success) throw new ImportError(DAMAGED);
  return parsed.data;
}

export async function openExport(files: ImportFile[]): Promise<OpenedExport | null> {
  const [manifestFile, another] = files.filter(({ name }) => name === MANIFEST_NAME);
  if (!manifestFile) return null;
  if (another) throw new ImportError(SEVERAL_EXPORTS);

  // An export that was unzipped and zipped again has all of its files inside one more folder.
  const root = manifestFile.path.slice(0, -MANIFEST_NAME.length);
  const inside = files.filter(({ path }) => path.startsWith(root));
  const byPath = new Map(inside.map((file) => [file.path, file]));
  const recordFiles = inside.filter(({ path }) => RECORD_FILE.test(path.slice(root.length)));
  refuseTooMuchText(recordFiles);

  return {
    ...(await readManifest(manifestFile)),
    fileAt: (path) => byPath.get(root + path),
    recordFilesOf: (name) => recordFiles.filter((file) => file.name.startsWith(`${name}-`)),
  };
}
