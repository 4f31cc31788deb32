import { useNavigation } from '@react-navigation/native';
import Phone from 'lucide-react-native/icons/phone';
import { useReach } from '../../reach/useReach';
import { SyncBadge } from '../../SyncBadge';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ErrorText } from '../../ui/ErrorText';
import { Row, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import type { StoredContact } from './contactStorage';

export function ContactCard({ contact }: { contact: StoredContact }) {
  const navigation = useNavigation();
  const reach = useReach();
  const { name, phone } = contact.body;

  return (
    <Card>
      <Stack gap={0}>
        <Text variant="heading">{name}</Text>
        <Text color="textMuted">{phone}</Text>
      </Stack>
      <Row gap={16} wraps>
        <Button
          label="Call"
          fullName={`Call ${name}`}
          icon={Phone}
          variant="outlined"
          tone="care"
          onPress={() => reach.call(phone)}
        />
        <Button
          label="Edit"
          fullName={`Edit ${name}`}
          variant="link"
          onPress={() => navigation.navigate('SafetyContact', { contact })}
        />
      </Row>
      {reach.failure && <ErrorText text={reach.failure} />}
      <SyncBadge record={contact} />
    </Card>
  );
}
