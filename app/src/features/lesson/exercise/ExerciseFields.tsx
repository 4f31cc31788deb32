import type { Exercise } from '@self-care/domain/content/exerciseSchema';
import { ChooseFields } from './ChooseFields';
import type { FieldProps } from './fieldProps';
import { RateFields } from './RateFields';
import { StepsFields } from './StepsFields';
import { WrittenFields } from './WrittenFields';

export function ExerciseFields({ exercise, ...answers }: FieldProps<Exercise['kind']>) {
  switch (exercise.kind) {
    case 'choose':
      return <ChooseFields exercise={exercise} {...answers} />;
    case 'rate':
      return <RateFields exercise={exercise} {...answers} />;
    case 'steps':
      return <StepsFields exercise={exercise} {...answers} />;
    default:
      return <WrittenFields exercise={exercise} {...answers} />;
  }
}
