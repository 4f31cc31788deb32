import { useNavigation } from '@react-navigation/native';
import UsersRound from 'lucide-react-native/icons/users-round';
import { List, ListRow } from '../../ui/List';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { RegionRow } from '../crisis/lines/RegionRow';
import { LockSwitch } from '../lock/LockSwitch';
import { GuideConsentRow } from './GuideConsentRow';
import { ThemePicker } from './ThemePicker';

export function SettingsScreen() {
  const { navigate } = useNavigation();
  return (
    <Screen title="Settings">
      <Section title="Theme">
        <ThemePicker />
      </Section>
      <Section title="Help">
        <List>
          <RegionRow onPress={() => navigate('Region')} />
          <ListRow
            icon={UsersRound}
            title="Safety contacts"
            onPress={() => navigate('SafetyContacts')}
          />
        </List>
      </Section>
      <Section title="Privacy">
        <List>
          <LockSwitch />
          <GuideConsentRow />
        </List>
      </Section>
      <Text variant="caption" color="textMuted">
        Self Care is not a medical device and does not diagnose, treat, cure or prevent any medical
        condition. It is not a substitute for care and not for emergencies. Talk to a doctor before
        making decisions about your health.
      </Text>
    </Screen>
  );
}
