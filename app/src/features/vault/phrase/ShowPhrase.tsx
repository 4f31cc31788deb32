import { StyleSheet } from 'react-native';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { Screen } from '../../../ui/Screen';
import { Row } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { typeStyles } from '../../../ui/tokens';
import { useIsNarrow } from '../../../ui/useRoom';
import type { Phrase } from '../keys/recoveryPhrase';

/** The button is not pinned, so that nobody reaches it without passing the last word. */
export function ShowPhrase({ phrase, onDone }: { phrase: Phrase; onDone(): void }) {
  const width = useIsNarrow() ? '100%' : '50%';
  return (
    <Screen
      title="Your recovery phrase"
      hint="Write these twelve words down, with their numbers. They are shown only this once."
    >
      <Card gap={0} style={styles.grid}>
        {phrase.map((word, index) => (
          <Row
            key={index}
            accessible
            aria-label={`Word ${index + 1}: ${word}`}
            gap={8}
            style={[styles.word, { width }]}
          >
            <Text variant="caption" color="textMuted" align="right" style={styles.number}>
              {index + 1}
            </Text>
            <Text style={typeStyles.heading}>{word}</Text>
          </Row>
        ))}
      </Card>
      <Text color="textMuted">
        Keep them somewhere private, away from this phone. We will never ask you to send them to us.
      </Text>
      <Button label="I’ve written them down" onPress={onDone} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', paddingVertical: 12, paddingRight: 8 },
  word: { paddingVertical: 12 },
  number: { minWidth: 16 },
});
