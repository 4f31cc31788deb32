import type { SmallStep } from '@self-care/domain/records/compassSnapshot';
import { useMutation } from '@tanstack/react-query';
import { StyleSheet } from 'react-native';
import { useMember } from '../../../member';
import { useServices } from '../../../services';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { Checkbox } from '../../../ui/Checkbox';
import { Row } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { showToast } from '../../../ui/toast';
import { useToday } from '../../../useNow';
import { useCanWrite } from '../../subscription/useAccess';
import type { CompassWeek } from '../snapshotStorage';
import { useCompass } from '../useCompass';
import { isStepCurrent } from './smallStep';
import { chooseStep, markStep, removeStep } from './stepStorage';

export function SmallStepCard({ week }: { week: CompassWeek }) {
  const { haptics } = useServices();
  const { db } = useMember();
  const canWrite = useCanWrite();
  const { step } = week.body;

  const mark = useMutation({
    mutationFn: (isDone: boolean) => markStep(db, week.id, isDone),
    onSuccess: haptics.tap,
  });
  const undo = useMutation({ mutationFn: (gone: SmallStep) => chooseStep(db, week.id, gone) });
  const letGo = useMutation<void, Error, SmallStep>({
    mutationFn: () => removeStep(db, week.id),
    onSuccess: (_, gone) =>
      showToast('That step is put away.', { label: 'Undo', onPress: () => undo.mutate(gone) }),
  });
  if (!step) return null;

  return (
    <Card gap={4} style={styles.card}>
      <Text variant="caption" color="primary">
        {step.isDone ? 'You took a small step' : 'A small step'}
        {week.stepLabel && ` for ${week.stepLabel}`}
      </Text>
      <Text variant="heading">{step.text}</Text>
      <Row gap={4} spreads wraps>
        {canWrite && <Checkbox label="I did this" isChecked={step.isDone} onChange={mark.mutate} />}
        {!step.isDone && (
          <Button
            label="Let it go"
            variant="link"
            tone="textMuted"
            onPress={() => letGo.mutate(step)}
          />
        )}
      </Row>
    </Card>
  );
}

/** The latest step, while its week lasts. Then it leaves without a word, done or not. */
export function CurrentStepCard() {
  const today = useToday();
  const latest = useCompass().data?.latest;
  if (!latest || !isStepCurrent(latest.body.localDate, today)) return null;
  return <SmallStepCard week={latest} />;
}

const styles = StyleSheet.create({ card: { paddingBottom: 12 } });
