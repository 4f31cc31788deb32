import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { StyleSheet } from 'react-native';
import { useMember } from '../../../member';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { Text } from '../../../ui/Text';
import { declineCheckIn } from '../checkInOffer';
import type { StoredMessage } from '../messageStorage';
import { FooterNotices } from './FooterNotices';

/** Any larger, and on a small phone the offer would hide the message that it asks about. */
const LARGEST_QUESTION_SCALE = 1.15;

export function CheckInOffer({ message }: { message: StoredMessage }) {
  const { db } = useMember();
  const navigation = useNavigation();
  const decline = useMutation({ mutationFn: () => declineCheckIn(db, message) });
  const { conversationId, riskFlag } = message.body;

  return (
    <FooterNotices>
      <Card gap={4} style={styles.endsInLink}>
        <Text
          variant="heading"
          aria-live="polite"
          maxFontSizeMultiplier={LARGEST_QUESTION_SCALE}
          style={styles.question}
        >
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

const styles = StyleSheet.create({
  question: { marginBottom: 12 },
  endsInLink: { paddingBottom: 8 },
});
