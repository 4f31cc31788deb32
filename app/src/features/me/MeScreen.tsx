import { useNavigation } from '@react-navigation/native';
import ChartSpline from 'lucide-react-native/icons/chart-spline';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Settings from 'lucide-react-native/icons/settings';
import UsersRound from 'lucide-react-native/icons/users-round';
import { List, ListRow } from '../../ui/List';
import { Screen } from '../../ui/Screen';

export function MeScreen() {
  const { navigate } = useNavigation();
  return (
    <Screen hasRings title="Me">
      <List>
        <ListRow
          icon={ChartSpline}
          title="Mood timeline"
          detail="Your days, and their patterns"
          onPress={() => navigate('MoodTimeline')}
        />
      </List>
      <List>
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
      <List>
        <ListRow icon={Settings} title="Settings" onPress={() => navigate('Settings')} />
      </List>
    </Screen>
  );
}
