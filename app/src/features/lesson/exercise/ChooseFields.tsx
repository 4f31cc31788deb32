import { useState } from 'react';
import { View } from 'react-native';
import { Checkbox } from '../../../ui/Checkbox';
import { toggled } from '../../../ui/choices';
import { AnswerField } from './AnswerField';
import type { FieldProps } from './fieldProps';
import { Question } from './Question';

type Choices = { ticked: string[]; own: string };

/** A line that is not an option, such as one since reworded, shows as the member's own. */
function readChoices(text: string, options: string[]): Choices {
  const lines = text.split('\n');
  return {
    ticked: options.filter((option) => lines.includes(option)),
    own: lines.filter((line) => !options.includes(line)).join('\n'),
  };
}

export function ChooseFields({ exercise, texts, onChange, isReadOnly }: FieldProps<'choose'>) {
  const [{ ticked, own }, setChoices] = useState(() =>
    readChoices(texts[0] ?? '', exercise.options),
  );

  function change(next: Choices): void {
    setChoices(next);
    onChange(0, [...next.ticked, next.own].join('\n').trim());
  }

  return (
    <Question text={exercise.question}>
      <View>
        {exercise.options.map((option) => (
          <Checkbox
            key={option}
            label={option}
            isChecked={ticked.includes(option)}
            disabled={isReadOnly}
            onChange={() => change({ ticked: toggled(ticked, option), own })}
          />
        ))}
      </View>
      <AnswerField
        label="Or add your own"

        readOnly={isReadOnly}
        value={own}
        onChangeText={(text) => change({ ticked, own: text })}
      />
    </Question>
  );
}
