import type { Exercise } from '@self-care/domain/content/exerciseSchema';

export function scaleOf({ low, high }: { low: string; high: string }): string {
  return `0 is “${low}”. 10 is “${high}”.`;
}

/** What each answer is filed under in the Vault. */
export function questionsOf(exercise: Exercise): string[] {
  switch (exercise.kind) {
    case 'prompts':
      return exercise.questions;
    case 'record':
      return exercise.fields.map(({ label }) => label);
    case 'plan':
      return [exercise.ifPrompt, exercise.thenPrompt];
    case 'rate':
      return ['Before', 'After'].map(
        (when) => `${when}: ${exercise.question} ${scaleOf(exercise)}`,
      );
    case 'choose':
    case 'steps':
      return [exercise.question];
  }
}

export function isLetter(exercise: Exercise): boolean {
  return exercise.kind === 'prompts' && exercise.letter === true;
}
