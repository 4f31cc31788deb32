import type { Exercise } from '@self-care/domain/content/exerciseSchema';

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
      return [`Before: ${exercise.question}`, `After: ${exercise.question}`];
    case 'choose':
    case 'steps':
      return [exercise.question];
  }
}
