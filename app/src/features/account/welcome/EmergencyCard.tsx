import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import { StyleSheet, useWindowDimensions, type ViewStyle } from 'react-native';
import { useReach } from '../../../reach/useReach';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { ErrorText } from '../../../ui/ErrorText';
import { Row, Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { useColors } from '../../../ui/theme';
import { radius } from '../../../ui/tokens';
import { Touchable } from '../../../ui/Touchable';
import { EmergencyRow, FirstLineRows } from '../../crisis/lines/Numbers';
import { describeLine, linesOf } from '../../crisis/lines/regions';
import { useRegion } from '../../crisis/lines/useRegion';

const PADDING = 16;
/** A longer number would break across two lines of a shared row. */
const LONGEST_SHARING_NUMBER = 9;

type TileProps = {
  number: string;
  answeredBy: string;
  style: ViewStyle;
  onCall(number: string): void;
};

function CallTile({ number, answeredBy, style, onCall }: TileProps) {
  const look = [styles.tile, style, { borderColor: useColors().outline }];

  return (
    <Touchable onPress={() => onCall(number)} style={look}>
      <Text variant="label" color="care">
        Call {number}
      </Text>
      <Text variant="caption" color="textMuted">
        {answeredBy}
      </Text>
    </Touchable>
  );
}

/** Side by side where they fit, which leaves room for the agreements below. */
function Numbers() {
  const region = useRegion();
  const reach = useReach();
  const { fontScale } = useWindowDimensions();
  const [line] = linesOf(region, 'crisis');

  if (!region || !line?.phone) {
    return (
      <Stack gap={0} style={styles.edgeToEdge}>
        <EmergencyRow />
        <FirstLineRows />
      </Stack>
    );
  }
  const isStacked = fontScale > 1 || line.phone.length > LONGEST_SHARING_NUMBER;
  return (
    <Stack gap={8}>
      <Row gap={8} align="stretch" wraps>
        <CallTile
          number={region.emergency}
          answeredBy="Emergency services"
          style={isStacked ? styles.wholeRow : styles.narrower}
          onCall={reach.call}
        />
        <CallTile
          number={line.phone}
          answeredBy={describeLine(line)}
          style={isStacked ? styles.wholeRow : styles.wider}
          onCall={reach.call}
        />
      </Row>
      {reach.failure && <ErrorText text={reach.failure} />}
    </Stack>
  );
}

export function EmergencyCard() {
  const navigation = useNavigation();
  const region = useRegion();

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
          label={region ? `${region.name} · Change region` : 'Change region'}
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
  narrower: { flex: 1 },
  wider: { flex: 1.7 },
  wholeRow: { width: '100%' },
  tile: { paddingHorizontal: 12, paddingVertical: 8, borderWidth: 1, borderRadius: radius.field },
});
