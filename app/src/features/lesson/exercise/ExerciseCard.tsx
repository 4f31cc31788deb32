import type { Exercise } from '@self-care/domain/content/exerciseSchema';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useState } from 'react';
import { Card } from '../../../ui/Card';
import { Icon } from '../../../ui/Icon';
import { Row, Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { ExerciseFields } from './ExerciseFields';
import { questionsOf } from './questions';

export function ExerciseCard({ exercise }: { exercise: Exercise }) {
  const [texts, setTexts] = useState(() => questionsOf(exercise).map(() => ''));
  return (
    <Card tone="tint" gap={20}>
      <Stack gap={8}>
        <Row gap={8}>
          <Icon icon={PenLine} color="primary" size={16} />
          <Text variant="caption" color="primary">
            An exercise, if you want it
          </Text>
        </Row>
        <Text variant="title">{exercise.title}</Text>
        <Text>{exercise.intro}</Text>
      </Stack>
      <ExerciseFields
        exercise={exercise}
        texts={texts}
        onChange={(index, text) =>
          setTexts(texts.map((old, each) => (each === index ? text : old)))
        }
        isReadOnly={false}
      />
    </Card>
  );
}
