import type { Exercise } from '@self-care/domain/content/exerciseSchema';

/** Every kind of exercise holds one text for each of its questions. */
export type FieldProps<Kind extends Exercise['kind']> = {
  exercise: Extract<Exercise, { kind: Kind }>;
  texts: string[];
  onChange(index: number, text: string): void;
  isReadOnly: boolean;
};
