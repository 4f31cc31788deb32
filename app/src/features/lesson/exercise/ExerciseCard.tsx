import PenLine from 'lucide-react-native/icons/pen-line';
import { Card } from '../../../ui/Card';
import { Icon } from '../../../ui/Icon';
import { Row, Stack } from '../../../ui/Stack';
import { UnreadState } from '../../../ui/States';
import { Text } from '../../../ui/Text';
import { ExerciseForm, type ExerciseProps } from './ExerciseForm';
import { isLetter } from './questions';

export function ExerciseCard(props: ExerciseProps) {
  const { exercise, answers } = props;
  return (
    <Card tone="tint" gap={20}>
      <Stack gap={8}>
        <Row gap={8}>
          <Icon icon={PenLine} color="primary" size={16} />
          <Text variant="caption" color="primary">
            {isLetter(exercise) ? 'An unsent letter' : 'An exercise'}, if you want it
          </Text>
        </Row>
        <Text variant="title">{exercise.title}</Text>
        <Text>{exercise.intro}</Text>
      </Stack>
      {answers.earlier ? (
        // Once an obstacle passes there may be earlier answers to start from.
        <ExerciseForm key={answers.obstacle} {...props} earlier={answers.earlier} />
      ) : (
        <UnreadState query={answers.query} />
      )}
    </Card>
  );
}
