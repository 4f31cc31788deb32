import type { EarlierAnswers } from '../../vault/lessonAnswers';

export type PastAttempt = Pick<EarlierAnswers, 'localDate' | 'answers'>;

/** `resumed` is the Vault entry that the form carries on. `past` is shown beneath the form. */
export type Attempt = { texts: string[]; resumed: EarlierAnswers | null; past: PastAttempt[] };

export function isWritten(text: string): boolean {
  return text.trim() !== '';
}

function answersThese(questions: string[], { answers }: EarlierAnswers): boolean {
  return (
    answers.length === questions.length &&
    answers.every(({ label }, index) => label === questions[index])
  );
}

/** An answer goes back into the form only under the very question that it was written for. */
export function openAttempt(questions: string[], earlier: EarlierAnswers[]): Attempt {
  const written = earlier.filter(({ answers }) => answers.some(({ text }) => isWritten(text)));
  const [latest, ...older] = written;
  if (latest && answersThese(questions, latest)) {
    return { texts: latest.answers.map(({ text }) => text), resumed: latest, past: older };
  }
  return { texts: questions.map(() => ''), resumed: null, past: written };
}
