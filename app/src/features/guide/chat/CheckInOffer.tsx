import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { StyleSheet } from 'react-native';
import { useMember } from '../../../member';
import { explain } from '../../../memberError';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { ErrorText } from '../../../ui/ErrorText';
import { Text } from '../../../ui/Text';
import { useToastPlace } from '../../../ui/useToastPlace';
import { declineCheckIn } from '../checkInOffer';
import type { StoredMessage } from '../messageStorage';
import { FooterNotices } from './FooterNotices';

export function CheckInOffer({ message }: { message: StoredMessage }) {
  const { db } = useMember();
  const navigation = useNavigation();
  const decline = useMutation({
    mutationFn: () => declineCheckIn(db, message),
    // The error shows under the button.
    onError: () => {},
  });
  const { conversationId, riskFlag } = message.body;
  useToastPlace('later');

  return (
    <FooterNotices>
      <Card gap={4} style={!decline.isError && styles.endsInLink}>
        <Text variant="heading" aria-live="polite" style={styles.question}>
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
        {decline.isError && <ErrorText text={explain(decline.error)} />}
      </Card>
    </FooterNotices>
  );
}

const styles = StyleSheet.create({
  question: { marginBottom: 12 },
  endsInLink: { paddingBottom: 8 },
});
