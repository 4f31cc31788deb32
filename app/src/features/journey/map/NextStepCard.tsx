import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { Text } from '../../../ui/Text';
import { Touchable } from '../../../ui/Touchable';
import type { ShownStep } from '../readJourney';

export function NextStepCard({ step, onOpenModule }: { step: ShownStep; onOpenModule(): void }) {
  const navigation = useNavigation();
  const { moduleId, lessonId, number, title, reason, minutes } = step;

  return (
    <Card gap={16} style={styles.card}>
      <Touchable
        aria-label={`Step ${number}, up next: ${title}. ${reason} ${minutes} minutes.`}
        onPress={onOpenModule}
        style={styles.words}
      >
        <Text variant="caption" color="primary">
          Up next · {minutes} min
        </Text>
        <Text variant="heading">{title}</Text>
        <Text variant="caption" color="textMuted">
          {reason}
        </Text>
      </Touchable>
      <Button
        label={step.isStarted ? 'Continue lesson' : 'Start lesson'}
        onPress={() => navigation.navigate('Lesson', { moduleId, lessonId })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flex: 1, marginVertical: 4 }, words: { gap: 4 } });
