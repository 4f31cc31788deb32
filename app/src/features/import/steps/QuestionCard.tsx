import type { DateOrder, Question } from '@self-care/domain/import/imported';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDay } from '../../../dates';
import { Card } from '../../../ui/Card';
import { Chip } from '../../../ui/Chip';
import { Row } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { MoodPicker } from '../../mood/MoodPicker';
import { counted } from './counted';

const DATE_ORDERS: DateOrder[] = ['dayFirst', 'monthFirst'];

function Frame({ title, note, children }: { title: string; note: string; children: ReactNode }) {
  return (
    <Card style={styles.card}>
      <Row gap={4} spreads wraps>
        <Text variant="heading">{title}</Text>
        <Text variant="caption" color="textMuted">
          {note}
        </Text>
      </Row>
      <View role="radiogroup" aria-label={title}>
        {children}
      </View>
    </Card>
  );
}

type Props = { question: Question; onAnswer(answered: Question): void };

export function QuestionCard({ question, onAnswer }: Props) {
  if (question.kind === 'moodLevel') {
    const uses = question.count === 1 ? 'once' : counted(question.count, 'time');
    return (
      <Frame title={`“${question.moodName}”`} note={`Used ${uses}`}>
        <MoodPicker
          chosen={question.answer ?? undefined}
          onChoose={(answer) => onAnswer({ ...question, answer })}
        />
      </Frame>
    );
  }

  const { example } = question;
  return (
    <Frame title={`Which day is ${example.written}?`} note="Every date will be read the same way.">
      <Row gap={8} wraps>
        {DATE_ORDERS.map((answer) => (
          <Chip
            key={answer}
            role="radio"
            label={formatDay(example[answer], 'd MMMM yyyy')}
            isChosen={question.answer === answer}
            onPress={() => onAnswer({ ...question, answer })}
          />
        ))}
      </Row>
    </Frame>
  );
}

const styles = StyleSheet.create({ card: { marginTop: 16 } });
