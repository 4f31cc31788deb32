import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { Card } from '../../../ui/Card';
import { IconButton } from '../../../ui/IconButton';
import { ProgressBar } from '../../../ui/ProgressBar';
import { Row, Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { type AudioBlock, usePractice } from './usePractice';

const WORDING = {
  recording: {
    detail: 'A recorded practice',
    failure: 'The recording wouldn’t play. Press play to hear your phone’s voice read it.',
  },
  voice: {
    detail: 'Read by your phone’s voice',
    failure: 'This phone’s voice isn’t available right now. The words are all below.',
  },
};

export function AudioCard({ block, moduleId }: { block: AudioBlock; moduleId: string }) {
  const { source, state, position, duration, play, pause, rewind } = usePractice(moduleId, block);
  const isPlaying = state === 'playing';
  const spokenLine = isPlaying && source === 'voice' ? position : null;

  return (
    <Card gap={16}>
      <Row>
        <IconButton
          isFilled
          icon={isPlaying ? Pause : Play}
          label={`${isPlaying ? 'Pause' : 'Play'} “${block.title}”`}
          onPress={isPlaying ? pause : play}
        />
        <Stack gap={0} fills>
          <Text variant="heading">{block.title}</Text>
          <Text variant="caption" color="textMuted">
            {WORDING[source].detail}
          </Text>
        </Stack>
      </Row>
      <Row gap={4}>
        <Stack fills>
          <ProgressBar label="Played so far" done={position} total={duration} />
        </Stack>
        <IconButton
          icon={RotateCcw}
          label="Back to the start"
          color="primary"
          disabled={position === 0}
          onPress={rewind}
        />
      </Row>
      {state === 'failed' && (
        <Text variant="label" color="care" role="alert" aria-live="polite">
          {WORDING[source].failure}
        </Text>
      )}
      <Stack gap={12}>
        <Text variant="label" role="heading">
          Transcript
        </Text>
        {block.script.map(({ say }, index) => (
          <Text key={index} color={index === spokenLine ? 'text' : 'textMuted'}>
            {say}
          </Text>
        ))}
      </Stack>
    </Card>
  );
}
