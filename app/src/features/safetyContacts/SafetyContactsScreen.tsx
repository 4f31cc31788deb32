import { useNavigation } from '@react-navigation/native';
import UsersRound from 'lucide-react-native/icons/users-round';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { Stack } from '../../ui/Stack';
import { EmptyState, UnreadState } from '../../ui/States';
import { Text } from '../../ui/Text';
import { useLocalQuery } from '../../useLocalQuery';
import { ContactCard } from './ContactCard';
import { listSafetyContacts } from './contactStorage';

function Contacts() {
  const contacts = useLocalQuery(['safetyContacts'], listSafetyContacts);

  if (!contacts.isSuccess) return <UnreadState query={contacts} />;
  if (contacts.data.length === 0) {
    return (
      <EmptyState
        icon={UsersRound}
        title="Who would you call?"
        message="One person is enough: a friend, a relative, a neighbour or your therapist."
      />
    );
  }
  return (
    <Stack gap={12}>
      {contacts.data.map((contact) => (
        <ContactCard key={contact.id} contact={contact} />
      ))}
    </Stack>
  );
}

export function SafetyContactsScreen() {
  const navigation = useNavigation();
  return (
    <Screen
      title="Safety contacts"
      footer={
        <Button label="Add a contact" onPress={() => navigation.navigate('SafetyContact', {})} />
      }
    >
      <Contacts />
      <Text variant="caption" color="textMuted" align="center">
        They appear beside the crisis numbers when you ask for help. The app never contacts them
        itself.
      </Text>
    </Screen>
  );
}
