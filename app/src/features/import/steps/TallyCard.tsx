import Smile from 'lucide-react-native/icons/face-slightly-smiling';
import Images from 'lucide-react-native/icons/images';
import Mic from 'lucide-react-native/icons/mic';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Route from 'lucide-react-native/icons/route';
import { StyleSheet } from 'react-native';
import { formatDay } from '../../../dates';
import { Card } from '../../../ui/Card';
import { Icon } from '../../../ui/Icon';
import { Rings } from '../../../ui/Rings';
import { Row, Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { isEmpty, type Tally } from '../tally';
import { counted } from './counted';

const KINDS = [
  { kind: 'moods', icon: Smile, one: 'mood', many: 'moods' },
  { kind: 'entries', icon: NotebookPen, one: 'Vault entry', many: 'Vault entries' },
  { kind: 'photos', icon: Images, one: 'photo', many: 'photos' },
  { kind: 'recordings', icon: Mic, one: 'recording', many: 'recordings' },
  { kind: 'otherRecords', icon: Route, one: 'other record', many: 'other records' },
] as const;

function describeSpan({ from, to }: NonNullable<Tally['span']>): string {
  const days = from === to ? [from] : [from, to];
  return days.map((day) => formatDay(day, 'd\u00A0MMMM yyyy')).join(' to ');
}

export function TallyCard({ tally }: { tally: Tally }) {
  if (isEmpty(tally)) return null;
  return (
    <Card tone="tint" gap={16}>
      <Rings size={220} style={styles.corner} />
      {tally.span && (
        <Text variant="label" color="primary">
          {describeSpan(tally.span)}
        </Text>
      )}
      {KINDS.filter(({ kind }) => tally[kind] > 0).map(({ kind, icon, one, many }) => (
        <Row key={kind} gap={16} align="start">
          <Icon icon={icon} color="primary" />
          <Stack gap={0} fills>
            <Text variant="heading" role={undefined}>
              {counted(tally[kind], one, many)}
            </Text>
            {kind === 'otherRecords' && (
              <Text variant="caption" color="textMuted">
                Such as lessons, conversations and settings
              </Text>
            )}
          </Stack>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ corner: { position: 'absolute', right: -100, bottom: -110 } });
