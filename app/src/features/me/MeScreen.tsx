import { useNavigation } from '@react-navigation/native';
import Leaf from 'lucide-react-native/icons/leaf';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Settings from 'lucide-react-native/icons/settings';
import UsersRound from 'lucide-react-native/icons/users-round';
import { ArrivingNotice } from '../../ArrivingNotice';
import { Button } from '../../ui/Button';
import { List, ListRow } from '../../ui/List';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Stack } from '../../ui/Stack';
import { useIsNarrow } from '../../ui/useRoom';
import { UnreadNotice } from '../../UnreadNotice';
import { BriefCard } from './BriefCard';
import { CompassCard } from './CompassCard';
import { MoodWeekCard } from './MoodWeekCard';
import { MyJourneyCard } from './MyJourneyCard';

export function MeScreen() {
  const { navigate } = useNavigation();
  const isNarrow = useIsNarrow();
  return (
    <Screen
      hasRings
      title="Me"
      leading={
        <Button
          label="Settings"
          icon={isNarrow ? undefined : Settings}
          variant="link"
          onPress={() => navigate('Settings')}
        />
      }
    >
      <Stack>
        <UnreadNotice />
        <ArrivingNotice />
        <CompassCard />
        <MyJourneyCard />
        <MoodWeekCard />
        <BriefCard />
      </Stack>
      <Section title="For harder times">
        <List>
          <ListRow
            icon={Leaf}
            title="Moments"
            detail="Practices of a few minutes"
            onPress={() => navigate('Moments')}
          />
          <ListRow
            icon={ListChecks}
            title="Safety plan"
            detail="For when thinking is hard"
            onPress={() => navigate('SafetyPlan')}
          />
          <ListRow
            icon={UsersRound}
            title="Safety contacts"
            onPress={() => navigate('SafetyContacts')}
          />
        </List>
      </Section>
    </Screen>
  );
}
