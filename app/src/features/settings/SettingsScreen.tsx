import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import UsersRound from 'lucide-react-native/icons/users-round';
import { List, ListRow } from '../../ui/List';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Stack } from '../../ui/Stack';
import { AccountRows } from '../account/leaving/AccountRows';
import { RegionRow } from '../crisis/lines/RegionRow';
import { LockSwitch } from '../lock/LockSwitch';
import { ReminderList } from '../reminders/ReminderList';
import { SubscriptionRows } from '../subscription/SubscriptionRows';
import { About } from './About';
import { Consents } from './Consents';
import { DataRows } from './DataRows';
import { MemberCard } from './MemberCard';
import { ThemePicker } from './ThemePicker';

export function SettingsScreen() {
  const { navigate } = useNavigation();
  return (
    <Screen title="Settings">
      <Stack gap={32}>
        <Stack gap={12}>
          <MemberCard />
          <List>
            <SubscriptionRows />
          </List>
        </Stack>
        <Section title="Reminders">
          <ReminderList />
        </Section>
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
            <ListRow
              icon={KeyRound}
              title="Recovery phrase"
              detail="Opens your Vault on a new phone"
              onPress={() => navigate('RecoveryPhrase')}
            />
          </List>
          <Consents />
        </Section>
        <Section title="Your data">
          <DataRows />
        </Section>
        <Section title="Account">
          <List>
            <AccountRows />
          </List>
        </Section>
        <About />
      </Stack>
    </Screen>
  );
}
