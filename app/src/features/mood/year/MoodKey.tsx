import { StyleSheet } from 'react-native';
import { Row, Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { MoodFace } from '../MoodFace';
import { LEVELS, MOODS } from '../moodScale';

export function MoodKey() {
  return (
    <Row aria-hidden wraps style={styles.key}>
      {LEVELS.map((mood) => (
        <Stack key={mood} gap={4} align="center">
          <MoodFace mood={mood} size={24} />
          <Text variant="caption" color="textMuted">
            {MOODS[mood].name}
          </Text>
        </Stack>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ key: { justifyContent: 'space-evenly' } });
