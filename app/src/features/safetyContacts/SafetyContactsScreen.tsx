import { useNavigation } from '@react-navigation/native';
import UserRound from 'lucide-react-native/icons/user-round';
import UsersRound from 'lucide-react-native/icons/users-round';
import { SyncBadge } from '../../SyncBadge';
import { Button } from '../../ui/Button';
import { List, ListRow } from '../../ui/List';
import { Screen } from '../../ui/Screen';
import { Stack } from '../../ui/Stack';
import { EmptyState, UnreadState } from '../../ui/States';
import { useLocalQuery } from '../../useLocalQuery';
import { listSafetyContacts } from './contactStorage';

function Contacts() {
  const navigation = useNavigation();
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
        <Stack key={contact.id} gap={8}>
          <List>
            <ListRow
              icon={UserRound}
              title={contact.body.name}
              detail={contact.body.phone}
              onPress={() => navigation.navigate('SafetyContact', { contact })}
            />
          </List>
          <SyncBadge record={contact} />
        </Stack>
      ))}
    </Stack>
  );
}

export function SafetyContactsScreen() {
  const navigation = useNavigation();
  return (
    <Screen
      title="Safety contacts"
      hint="They appear beside the crisis numbers when you ask for help. The app never contacts them itself."
      footer={
        <Button label="Add a contact" onPress={() => navigation.navigate('SafetyContact', {})} />
      }
    >
      <Contacts />
    </Screen>
  );
}
