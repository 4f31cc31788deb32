import { format } from 'date-fns/format';
import type { Problem } from '../import/imported.ts';
import type { Manifest } from './format.ts';

export const READ_ME_NAME = 'Read me.txt';
export const LEFT_OUT_NAME = 'Left out.txt';

const WARNING = `These files are not encrypted. Anyone who has them can read them, your unsent
letters included, so keep them somewhere private.`;

const CONTENTS = `Moods.csv
  Your moods, for a spreadsheet. An apostrophe has been put before anything that
  a spreadsheet could take for a formula.

Vault
  Each entry as a text file, beside its photos and recordings, year by year.

Records
  Every record, setting and draft, exactly as you saved it, as JSON. The guide
  is an AI, and its messages are marked "aiGenerated": true.`;

const IMPORTING = `To bring it all back, open Import in the app’s Settings and choose the zip itself.
Your recovery phrase and keys are not in here, and you don’t need them to read it.`;

export function readMeText({ exportedAt, part, isLastPart, leftOutCount }: Manifest): string {
  const paragraphs = [`Your Self Care export, ${format(exportedAt, 'd MMMM yyyy')}`, WARNING];
  if (part > 1 || !isLastPart) {
    const which = isLastPart ? `part ${part}, the last` : `part ${part}, and more follow`;
    paragraphs.push(`This is ${which}. Keep every part: each holds different things.`);
  }
  if (leftOutCount > 0) {
    paragraphs.push(`Something could not be fetched or opened. See “${LEFT_OUT_NAME}”.`);
  }
  return `${[...paragraphs, CONTENTS, IMPORTING].join('\n\n')}\n`;
}

export function leftOutText(problems: Problem[]): string {
  const paragraphs = problems.map(({ place, reason }) => `${place}\n  ${reason}`);
  return `${['What is not in this export', ...paragraphs].join('\n\n')}\n`;
}
