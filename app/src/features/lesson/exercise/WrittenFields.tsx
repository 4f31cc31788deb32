import { TextField } from '../../../ui/TextField';
import type { FieldProps } from './fieldProps';
import { Question } from './Question';
import { isLetter, questionsOf } from './questions';

const PLAN_LEADS = ['If', 'Then'];
/** A field's size hints at how much is wanted. Each grows with what is typed. */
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
      <TextField
        label={question}
        hidesLabel
        multiline
        scrollEnabled={false}
        readOnly={isReadOnly}
        value={texts[index] ?? ''}
        onChangeText={(text) => onChange(index, text)}
        style={{ minHeight: HEIGHTS[isLetter(exercise) ? 'letter' : exercise.kind] }}
      />
    </Question>
  ));
}
