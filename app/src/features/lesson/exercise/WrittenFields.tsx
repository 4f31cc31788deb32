import { AnswerField } from './AnswerField';
import type { FieldProps } from './fieldProps';
import { Question } from './Question';
import { isLetter, questionsOf } from './questions';

const PLAN_LEADS = ['If', 'Then'];
/** A field's size hints at how much is wanted. */
const HEIGHTS = { record: 72, plan: 72, prompts: 112, letter: 240 };

export function WrittenFields(props: FieldProps<'prompts' | 'record' | 'plan'>) {
  const { exercise, texts, onChange, isReadOnly } = props;

  return questionsOf(exercise).map((question, index) => (
    <Question
      key={index}
      lead={exercise.kind === 'plan' ? PLAN_LEADS[index] : undefined}
      text={question}
      hint={exercise.kind === 'record' ? exercise.fields[index]?.hint : undefined}
    >
      <AnswerField
        label={question}
        hidesLabel

        readOnly={isReadOnly}
        value={texts[index] ?? ''}
        onChangeText={(text) => onChange(index, text)}
        minHeight={HEIGHTS[isLetter(exercise) ? 'letter' : exercise.kind]}
      />
    </Question>
  ));
}
