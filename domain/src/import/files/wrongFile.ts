import { ImportError } from '../importError.ts';
import type { ImportFile } from './importSource.ts';

const WHAT_IMPORTS = 'a Daylio CSV or backup, a Day One JSON export, or this app’s own zip';

const OPENINGS = [
  { kind: 'a PDF', pattern: /^%PDF/ },
  { kind: 'a picture', pattern: /^(\xFF\xD8\xFF|\x89PNG|GIF8)/ },
  { kind: 'a picture, video or recording', pattern: /^\0[^]{3}ftyp/ },
  { kind: 'an Excel or Word document', pattern: /^\xD0\xCF/ },
];

/** Excel, Numbers and LibreOffice each save a zip with one of these in it. */
const OFFICE_PARTS = ['[Content_Types].xml', 'Index/Document.iwa', 'content.xml'];

/** Names the files that are most often picked by mistake, from their first bytes alone. */
export function refuseOtherKinds(opening: string): void {
  const other = OPENINGS.find(({ pattern }) => pattern.test(opening));
  if (other) throw new ImportError(`This is ${other.kind}, and Import needs ${WHAT_IMPORTS}.`);
}

export function explainUnknownFiles(files: ImportFile[]): string {
  if (files.some(({ path }) => OFFICE_PARTS.includes(path))) {
    return 'This is a spreadsheet or document, so save it as CSV (UTF-8) and choose that instead.';
  }
  if (files.some(({ name }) => /\.(zip|daylio)$/i.test(name))) {
    return 'This zip has another archive inside it, so unzip it and choose that one.';
  }
  return `This doesn’t look like ${WHAT_IMPORTS}.`;
}
