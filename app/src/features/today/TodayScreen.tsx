import { useNavigation } from '@react-navigation/native';
import { format } from 'date-fns/format';
import ChartSpline from 'lucide-react-native/icons/chart-spline';
import Leaf from 'lucide-react-native/icons/leaf';
import { ArrivingNotice } from '../../ArrivingNotice';
import { List, ListRow } from '../../ui/List';
import { Screen } from '../../ui/Screen';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useIsLargeText } from '../../ui/theme';
import { UnreadNotice } from '../../UnreadNotice';
import { useNow } from '../../useNow';
import { CompassPrompt } from '../compass/checkIn/CompassPrompt';
import { CurrentStepCard } from '../compass/step/SmallStepCard';
import { FollowUpCard } from '../crisis/FollowUpCard';
import { NextLessonCard } from '../journey/NextLessonCard';
import { QuickLogCard } from '../mood/QuickLogCard';
import { ReadOnlyNotice } from '../subscription/ReadOnlyNotice';
import { TrialEndingNotice } from '../subscription/TrialEndingNotice';
import { greetingAt, isSmallHours } from './greeting';
import { SuggestedMomentCard } from './SuggestedMomentCard';

export function TodayScreen() {
  const navigation = useNavigation();
  const now = useNow();
  const isLargeText = useIsLargeText();
  // Someone awake at 3 a.m. needs comfort before a check-in or a lesson.
  const leadsWithMoment = isSmallHours(now.getHours());

  return (
    <Screen
      hasRings
      // Large text leaves no room for the date beside the help button.
      leading={
        !isLargeText && (
          <Text variant="label" color="textMuted">
            {format(now, 'EEEE d\u00A0MMMM')}
          </Text>
        )
      }
      title={greetingAt(now.getHours())}
    >
      <Stack>
        <FollowUpCard />
        <ReadOnlyNotice />
        <QuickLogCard />
        <UnreadNotice />
        <ArrivingNotice />
        <TrialEndingNotice />
        {leadsWithMoment && <SuggestedMomentCard now={now} />}
        <CompassPrompt />
        <CurrentStepCard />
        <NextLessonCard />
        {!leadsWithMoment && <SuggestedMomentCard now={now} />}
        <List>
          <ListRow icon={Leaf} title="All Moments" onPress={() => navigation.navigate('Moments')} />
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
