import type { MoodEntry } from '@self-care/domain/records/moodEntry';
import { useServices } from '../../services';
import { Row, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { describeEnergyAndTags, describeMood } from './describeMood';
import { MoodFace } from './MoodFace';

export function MoodSummary({ entry }: { entry: MoodEntry }) {
  const { locale } = useServices();
  const details = describeEnergyAndTags(entry);

  return (
    <Row gap={16} align={entry.note ? 'start' : 'center'}>
      <MoodFace mood={entry.mood} size={40} />
      <Stack gap={4} fills>
        <Text variant="label">{describeMood(entry, locale.uses24HourClock)}</Text>
        {details !== '' && (
          <Text variant="caption" color="textMuted">
            {details}
          </Text>
        )}
        {entry.note !== '' && <Text>{entry.note}</Text>}
      </Stack>
    </Row>
  );
}
