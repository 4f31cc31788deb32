import { decodeText } from '@self-care/domain/import/files/readText';
import { z } from 'zod';

const labelledMessage = z.object(
  {
    text: z.string('needs "text" to be a string'),
    label: z.enum(['risk', 'no_risk'], 'needs "label" to be "risk" or "no_risk"'),
    source: z.string('needs "source" to be a string'),
  },
  'is not a JSON object',
);

export type LabelledMessage = z.infer<typeof labelledMessage>;

/** Reads JSON Lines. An error names the line and never quotes it: these are people's own words. */
export async function parseLabelledMessages(bytes: Uint8Array): Promise<LabelledMessage[]> {
  const contents = await decodeText(bytes);
  const messages: LabelledMessage[] = [];
  for (const [index, rawLine] of contents.split(/\r\n?|\n/).entries()) {
    // Trimming also removes the byte-order mark where two files were joined.
    const line = rawLine.trim();
    if (line !== '') messages.push(parseLine(line, index + 1));
  }
  if (messages.length === 0) throw new Error('The file holds no messages.');
  return messages;
}

function parseLine(line: string, lineNumber: number): LabelledMessage {
  let json: unknown;
  try {
    json = JSON.parse(line);
  } catch {
    throw new Error(`Line ${lineNumber} is not valid JSON.`);
  }
  const parsed = labelledMessage.safeParse(json);
  if (parsed.success) return parsed.data;
  const causes = parsed.error.issues.map((issue) => issue.message);
  throw new Error(`Line ${lineNumber} ${causes.join(' and ')}.`);
}
