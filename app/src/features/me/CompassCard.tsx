import { useNavigation } from '@react-navigation/native';
import { Card } from '../../ui/Card';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { MiniBullseye } from '../compass/bullseye/MiniBullseye';
import { placeValues } from '../compass/checkIn/draft';
import { describePlaces } from '../compass/history/movement';
import type { Compass } from '../compass/readCompass';
import { useCompass } from '../compass/useCompass';

function describeCompass({ latest, isDue }: Compass): string {
  if (!latest) return 'The values you chose to steer by.';
  const places = describePlaces(latest.placed);
  return isDue ? `Last time: ${places}` : places;
}

export function CompassCard() {
  const navigation = useNavigation();
  const compass = useCompass().data;
  const placed = compass ? placeValues(compass) : [];

  return (
    <Card tone="tint" onPress={() => navigation.navigate('Compass')}>
      <Stack gap={12} align="center">
        <Text variant="caption" color="primary">
          Living Compass
        </Text>
        <MiniBullseye placed={placed} size={132} />
        <Stack gap={4}>
          <Text variant="heading" align="center">
            What matters to you
          </Text>
          <Text variant="label" color="primary" align="center">
            {placed.map(({ label }) => label).join('\u00A0· ')}
          </Text>
          <Text variant="caption" color="textMuted" align="center">
            {compass && describeCompass(compass)}
          </Text>
        </Stack>
      </Stack>
    </Card>
  );
}
