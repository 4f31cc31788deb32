import Ear from 'lucide-react-native/icons/ear';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UsersRound from 'lucide-react-native/icons/users-round';
import { List } from '../../ui/List';
import { Points } from '../../ui/Points';
import { Section } from '../../ui/Section';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { Title } from '../../ui/Title';
import { AbuseLines, EmergencyRow, FirstLineRows, OtherLineRows } from './lines/Numbers';

const POINTS = [
  {
    icon: MessageCircle,
    title: 'Ask them directly',
    text: '“Are you thinking about suicide?” Asking doesn’t put the idea there, and it is often a relief.',
  },
  {
    icon: Ear,
    title: 'Listen, and stay',
    text: 'You don’t have to fix it. Keep them company, in person or on the phone, and offer to call a line together.',
  },
  {
    icon: ShieldCheck,
    title: 'Make things safer',
    text: 'Help move anything dangerous out of reach, but only if that is safe for you.',
  },
  {
    icon: UsersRound,
    title: 'Don’t carry it alone',
    text: 'Don’t promise to keep it secret. Bring in someone they trust, or their doctor.',
  },
];

export function ForSomeoneElse() {
  return (
    <>
      <Title text="Helping someone else" />
      <Stack gap={12}>
        <List>
          <EmergencyRow />
        </List>
        <Text>
          If they are hurt, have taken something or are in danger now, call first, even if they ask
          you not to.
        </Text>
      </Stack>
      <Section title="If you aren’t sure" hint="You can call a crisis line about another person.">
        <List>
          <FirstLineRows />
          <OtherLineRows />
        </List>
      </Section>
      <Points points={POINTS} />
      <AbuseLines />
    </>
  );
}
