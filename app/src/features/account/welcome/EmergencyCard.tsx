import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import { StyleSheet } from 'react-native';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { Row, Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { useColors, useIsLargeText } from '../../../ui/theme';
import { radius } from '../../../ui/tokens';
import { Touchable } from '../../../ui/Touchable';
import { EmergencyRow, FirstLineRows } from '../../crisis/lines/Numbers';
import { linesOf } from '../../crisis/lines/regions';
import { useReach } from '../../crisis/lines/useReach';
import { useRegion } from '../../crisis/lines/useRegion';

const PADDING = 16;

type TileProps = { number: string; answeredBy: string; share: number };

function CallTile({ number, answeredBy, share }: TileProps) {
  const reach = useReach();
  const width = useIsLargeText() ? styles.wholeRow : { flex: share };
  const look = [styles.tile, width, { borderColor: useColors().outline }];

  return (
    <Touchable onPress={() => reach.call(number)} style={look}>
      <Text variant="label" color="care">
        Call {number}
      </Text>
      <Text variant="caption" color="textMuted">
        {answeredBy}
      </Text>
    </Touchable>
  );
}

/** Side by side where the region has both numbers, which leaves room for the agreements below. */
function Numbers() {
  const region = useRegion();
  const [line] = linesOf(region, 'crisis');

  if (!region || !line?.phone) {
    return (
      <Stack gap={0} style={styles.edgeToEdge}>
        <EmergencyRow />
        <FirstLineRows />
      </Stack>
    );
  }
  const hours = line.hours ?? 'Hours not confirmed';
  return (
    <Row gap={8} align="stretch" wraps>
      <CallTile number={region.emergency} answeredBy="Emergency services" share={1} />
      <CallTile number={line.phone} answeredBy={`${line.label} · ${hours}`} share={1.7} />
    </Row>
  );
}

export function EmergencyCard() {
  const navigation = useNavigation();
  const regionName = useRegion()?.name ?? 'Somewhere else';

  return (
    <Card style={styles.card}>
      <Stack gap={4}>
        <Text variant="heading">Not for emergencies</Text>
        <Text variant="caption" color="textMuted">
          Self Care is not a medical device or a substitute for care. If you may be in danger, reach
          a person now.
        </Text>
      </Stack>
      <Stack gap={0}>
        <Numbers />
        <Button
          label={`${regionName} · Change region`}
          icon={MapPin}
          variant="link"
          onPress={() => navigation.navigate('Region')}
        />
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: PADDING, paddingBottom: 0 },
  edgeToEdge: { marginHorizontal: -PADDING },
  wholeRow: { width: '100%' },
  tile: { paddingHorizontal: 12, paddingVertical: 8, borderWidth: 1, borderRadius: radius.field },
});
