import { useNavigation } from '@react-navigation/native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Rings } from '../../ui/Rings';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useLocalQuery } from '../../useLocalQuery';
import { FrameworkBadge } from '../library/FrameworkBadge';
import { useCanWrite } from '../subscription/useAccess';
import { readJourney } from './readJourney';

type FrameProps = { lead: string; title: string; onPress(): void; children: ReactNode };

function Frame({ lead, title, onPress, children }: FrameProps) {
  return (
    <Card tone="tint" gap={8} onPress={onPress}>
      <Rings size={150} style={styles.rings} />
      <Row spreads>
        <Text variant="caption" color="primary">
          {lead}
        </Text>
        <Icon icon={ArrowRight} color="primary" size={20} />
      </Row>
      <Text variant="heading">{title}</Text>
      {children}
    </Card>
  );
}

/** For Today. Its one read is `readJourney`. */
export function NextLessonCard() {
  const navigation = useNavigation();
  const canWrite = useCanWrite();
  const journey = useLocalQuery(['journey'], readJourney);
  const next = journey.data?.steps.find(({ status }) => status === 'available');

  if (journey.isPending) return null;
  if (!journey.data || !canWrite) {
    return (
      <Frame
        lead="Your Journey"
        title="Short lessons, one at a time"
        onPress={() => navigation.navigate('Home', { screen: 'Journey' })}
      >
        <Text color="textMuted">See where your path leads.</Text>
      </Frame>
    );
  }
  if (!next) {
    return (
      <Frame
        lead="Your Journey"
        title="You’ve walked the whole path"
        onPress={() => navigation.navigate('Library')}
      >
        <Text color="textMuted">The Library has more, whenever you want it.</Text>
      </Frame>
    );
  }

  const { moduleId, lessonId } = next;
  return (
    <Frame
      lead={`${next.isStarted ? 'Carry on reading' : 'Your next lesson'} · ${next.minutes} min`}
      title={next.title}
      onPress={() => navigation.navigate('Lesson', { moduleId, lessonId })}
    >
      <FrameworkBadge framework={next.framework} detail={next.moduleTitle} />
    </Frame>
  );
}

const styles = StyleSheet.create({ rings: { position: 'absolute', top: -45, right: -45 } });
