import type { ImportFile } from '../files/importSource.ts';
import { parseJson, readText, refuseTooMuchText } from '../files/readText.ts';
import type { Problem } from '../imported.ts';
import { ImportError } from '../importError.ts';
import { journal, recognisableEntry } from './journalSchema.ts';

type Journal = { name: string; records: unknown[] };

/** A journal that will not open is a line in the report, unless no other one opens either. */
export async function openJournals(
  files: ImportFile[],
): Promise<{ journals: Journal[]; problems: Problem[] }> {
  const jsonFiles = files.filter(({ name }) => /\.json$/i.test(name));
  refuseTooMuchText(jsonFiles);

  const journals: Journal[] = [];
  const problems: Problem[] = [];
  for (const file of jsonFiles) {
    try {
      const records = dayOneRecordsOf(await parseJson(await readText(file)));
      if (records) journals.push({ name: file.name, records });
    } catch (error) {
      if (!(error instanceof ImportError)) throw error;
      problems.push({ place: file.name, reason: error.message });
    }
  }

  const [firstProblem] = problems;
  if (journals.length === 0 && firstProblem) throw new ImportError(firstProblem.reason);
  return { journals, problems };
}

function dayOneRecordsOf(json: unknown): unknown[] | null {
  const records = journal.safeParse(json).data?.entries;
  if (!records) return null;
  const isDayOne = records.some((record) => recognisableEntry.safeParse(record).success);
  return isDayOne || records.length === 0 ? records : null;
}
