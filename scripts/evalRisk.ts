import { readFileSync } from 'node:fs';
import { screenForRisk } from '@self-care/domain/safety/screenForRisk';
import { parseLabelledMessages, type LabelledMessage } from './risk/labelledMessages.ts';
import { scoreTable } from './risk/scoreTable.ts';

function stop(sentence: string): never {
  console.error(sentence);
  process.exit(1);
}

async function readMessages(file: string): Promise<LabelledMessage[]> {
  try {
    return await parseLabelledMessages(readFileSync(file));
  } catch (error) {
    if (!(error instanceof Error)) throw error;
    return stop(
      'code' in error ? `Could not read ${file} (${String(error.code)}).` : error.message,
    );
  }
}

const [file, ...extraArguments] = process.argv.slice(2);
if (file === undefined || extraArguments.length > 0) stop('Usage: npm run eval:risk -- FILE');

const messages = await readMessages(file);
const outcomes = messages.map(({ text, label, source }) => ({
  label,
  source,
  flag: screenForRisk(text),
}));
console.log(scoreTable(outcomes));
