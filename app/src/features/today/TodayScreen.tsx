import { useNavigation } from '@react-navigation/native';
import { format } from 'date-fns/format';
import ChartSpline from 'lucide-react-native/icons/chart-spline';
import { List, ListRow } from '../../ui/List';
import { Screen } from '../../ui/Screen';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useNow } from '../../useNow';
import { FollowUpCard } from '../crisis/FollowUpCard';
import { QuickLogCard } from '../mood/QuickLogCard';
import { ReadOnlyNotice } from '../subscription/ReadOnlyNotice';
import { greetingAt } from './greeting';

export function TodayScreen() {
  const navigation = useNavigation();
  const now = useNow();

  return (
    <Screen
      hasRings
      leading={
        <Text variant="label" color="textMuted">
          {format(now, 'EEEE d MMMM')}
        </Text>
      }
      title={greetingAt(now.getHours())}
    >
      <Stack>
        <FollowUpCard />
        <ReadOnlyNotice />
        <QuickLogCard />
        <List>
          <ListRow
            icon={ChartSpline}
            title="Mood timeline"
            onPress={() => navigation.navigate('MoodTimeline')}
          />
        </List>
      </Stack>
    </Screen>
  );
}
