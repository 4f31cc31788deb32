import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useMember } from '../../../member';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { Text } from '../../../ui/Text';
import { declineCheckIn } from '../checkInOffer';
import type { StoredMessage } from '../messageStorage';
import { FooterNotices } from './FooterNotices';

export function CheckInOffer({ message }: { message: StoredMessage }) {
  const { db } = useMember();
  const navigation = useNavigation();
  const decline = useMutation({ mutationFn: () => declineCheckIn(db, message) });
  const { conversationId, riskFlag } = message.body;

  return (
    <FooterNotices>
      <Card gap={8}>
        <Text variant="heading" aria-live="polite">
          Before we go on, can we check how safe you feel?
        </Text>
        <Button
          label="Check in"
          tone="care"
          onPress={() =>
            navigation.navigate('Help', { conversationId, isHighRisk: riskFlag === 'high' })
          }
        />
        <Button label="Not now, keep talking" variant="link" onPress={decline.mutate} />
      </Card>
    </FooterNotices>
  );
}
