import { Card } from '../../../ui/Card';
import { Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import type { CompassWeek } from '../snapshotStorage';
import { describeTrail, trailsOf } from './movement';
import { TRAIL_KEY } from './trailGeometry';
import { TrailPicture } from './TrailPicture';

/** How each value moved over these weeks, which come oldest first. */
export function TrailList({ weeks }: { weeks: CompassWeek[] }) {
  const hasMovement = weeks.length > 1;
  return (
    <Card gap={24}>
      {hasMovement && (
        <Text variant="caption" color="primary" aria-hidden>
          {TRAIL_KEY}
        </Text>
      )}
      {trailsOf(weeks).map((trail) => (
        <Stack key={trail.valueId} gap={8} accessible>
          <Stack gap={4}>
            <Text variant="label">{trail.label}</Text>
            <Text variant="caption" color="textMuted">
              {describeTrail(trail)}
            </Text>
          </Stack>
          {hasMovement && <TrailPicture trail={trail} />}
        </Stack>
      ))}
    </Card>
  );
}
