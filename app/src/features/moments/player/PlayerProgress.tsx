import { ProgressBar } from '../../../ui/ProgressBar';
import { Row, Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { formatTimeLeft, type Playback } from './playback';

function describePlace(playback: Playback): string {
  if (playback.status === 'ended') return 'Complete';
  if (playback.isSelfPaced) return `Step ${playback.step + 1} of ${playback.stepCount}`;
  return `${formatTimeLeft(playback)} left`;
}

function stepsDone({ status, isSelfPaced, step, stepCount, spentMs, stepMs }: Playback): number {
  if (status === 'ended') return stepCount;
  return isSelfPaced ? step : step + spentMs / stepMs;
}

export function PlayerProgress({ title, playback }: { title: string; playback: Playback }) {
  return (
    <Stack gap={8}>
      <Row gap={4} spreads wraps>
        <Text variant="label" role="heading">
          {title}
        </Text>
        <Text variant="caption" color="textMuted">
          {describePlace(playback)}
        </Text>
      </Row>
      <ProgressBar label={title} done={stepsDone(playback)} total={playback.stepCount} />
    </Stack>
  );
}
