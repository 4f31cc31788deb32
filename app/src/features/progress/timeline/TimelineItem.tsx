import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet } from 'react-native';
import { SyncBadge } from '../../../SyncBadge';
import { Card } from '../../../ui/Card';
import { Icon } from '../../../ui/Icon';
import { Row } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { nameMonth } from '../../mood/year/month';
import { MomentStop } from './MomentStop';
import type { TimelineRow } from './readTimelinePage';
import { Stop } from './Stop';

function MonthCard({ month, text }: { month: string; text: string | null }) {
  const { navigate } = useNavigation();
  return (
    <Card
      tone="tint"
      gap={8}
      onPress={() => navigate('MonthSummary', { month })}
      style={styles.month}
    >
      <Text variant="title">{nameMonth(month)}</Text>
      <Text>{text}</Text>
      <Row gap={4}>
        <Text variant="label" color="primary">
          Read the summary
        </Text>
        <Icon icon={ChevronRight} color="primary" size={16} />
      </Row>
    </Card>
  );
}

export function TimelineItem({ row }: { row: TimelineRow }) {
  const { navigate } = useNavigation();
  if (row.kind === 'month') return <MonthCard month={row.id} text={row.text} />;
  if (row.kind === 'streak') return <Stop milestone={row} />;
  if (row.kind === 'moment') return <MomentStop milestone={row} />;

  const open = () => {
    if (row.kind === 'compass') return navigate('CompassWeek', { weekStart: row.record.id });
    const { moduleId, lessonId } = row.record.body;
    navigate('Lesson', { moduleId, lessonId });
  };
  return (
    <Stop milestone={row} onPress={open}>
      <SyncBadge record={row.record} />
    </Stop>
  );
}

const styles = StyleSheet.create({ month: { marginTop: 24 } });
