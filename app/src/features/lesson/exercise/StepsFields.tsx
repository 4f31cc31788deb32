import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { Button } from '../../../ui/Button';
import { IconButton } from '../../../ui/IconButton';
import { Row } from '../../../ui/Stack';
import { AnswerField } from './AnswerField';
import { isWritten } from './attempt';
import type { FieldProps } from './fieldProps';
import { Question } from './Question';

const BLANK_STEPS = ['', '', ''];

function readSteps(text: string): string[] {
  if (text === '') return BLANK_STEPS;
  return text.split('\n').map((line) => line.replace(/^\d+\. /, ''));
}

/** A step that was left empty is left out. */
function writeSteps(steps: string[]): string {
  const written = steps.map((step) => step.trim().replace(/\s+/g, ' ')).filter(Boolean);
  return written.map((step, index) => `${index + 1}. ${step}`).join('\n');
}

function movedUp(steps: string[], index: number): string[] {
  const swapped = steps.slice(index - 1, index + 1).reverse();
  return [...steps.slice(0, index - 1), ...swapped, ...steps.slice(index + 1)];
}

export function StepsFields({ exercise, texts, onChange, isReadOnly }: FieldProps<'steps'>) {
  const [steps, setSteps] = useState(() => readSteps(texts[0] ?? ''));

  function change(next: string[]): void {
    setSteps(next);
    onChange(0, writeSteps(next));
  }

  return (
    <Question text={exercise.question} hint={exercise.hint}>
      {steps.map((step, index) => (
        <AnswerField
          key={index}
          label={`Step ${index + 1}`}

          submitBehavior="blurAndSubmit"
          returnKeyType="done"
          readOnly={isReadOnly}
          value={step}
          onChangeText={(text) => change(steps.map((old, each) => (each === index ? text : old)))}

          action={
            <IconButton
              icon={ArrowUp}
              label={`Move step ${index + 1} up`}
              color="primary"
              disabled={isReadOnly || index === 0 || !isWritten(step)}
              onPress={() => change(movedUp(steps, index))}
            />
          }
        />
      ))}
      <Row>
        <Button
          label="Add a step"
          icon={Plus}
          variant="link"
          disabled={isReadOnly}
          onPress={() => setSteps([...steps, ''])}
        />
      </Row>
    </Question>
  );
}
