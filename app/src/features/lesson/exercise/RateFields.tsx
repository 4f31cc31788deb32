import { StyleSheet } from 'react-native';
import { Row } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { useColors } from '../../../ui/theme';
import { MIN_TARGET, radius } from '../../../ui/tokens';
import { Touchable } from '../../../ui/Touchable';
import type { FieldProps } from './fieldProps';
import { Inset } from './Inset';
import { Question } from './Question';
import { scaleOf } from './questions';

const POINTS = [0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10];

type ScaleProps = FieldProps<'rate'> & { lead: string; index: number };

function Scale({ lead, index, exercise, texts, onChange, isReadOnly }: ScaleProps) {
  const { primary, surface, outline } = useColors();

  return (
    <Question lead={lead} text={exercise.question} hint={scaleOf(exercise)}>
      <Row gap={4} wraps role="radiogroup" aria-label={lead}>
        {POINTS.map((point) => {
          const rating = `${point} out of 10`;
          const isChosen = texts[index] === rating;
          const look = isChosen
            ? { backgroundColor: primary, borderColor: primary }
            : { backgroundColor: surface, borderColor: outline };
          return (
            <Touchable
              key={point}
              role="radio"
              aria-label={`${lead}: ${rating}`}
              aria-checked={isChosen}
              disabled={isReadOnly}
              onPress={() => onChange(index, isChosen ? '' : rating)}
              style={[styles.point, look]}
            >
              <Text variant="label" color={isChosen ? 'onFill' : 'text'}>
                {point}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </Question>
  );
}

export function RateFields(props: FieldProps<'rate'>) {
  return (
    <>
      <Scale {...props} lead="Before" index={0} />
      <Inset>
        <Text variant="label" color="primary" role="heading">
          Now try this
        </Text>
        <Text>{props.exercise.task}</Text>
      </Inset>
      <Scale {...props} lead="After" index={1} />
    </>
  );
}

const styles = StyleSheet.create({
  point: {
    minWidth: MIN_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radius.round,
  },
});
