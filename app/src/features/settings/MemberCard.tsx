import { StyleSheet } from 'react-native';
import { Card } from '../../ui/Card';
import { Rings } from '../../ui/Rings';
import { Text } from '../../ui/Text';
import { useNow } from '../../useNow';
import { describeSubscription } from '../subscription/describeSubscription';
import { useAccount } from '../subscription/useAccess';

export function MemberCard() {
  const account = useAccount().data;
  const now = useNow();
  if (!account) return null;

  const { title, detail } = describeSubscription(account, now);
  return (
    <Card tone="tint" gap={4}>
      <Rings size={160} style={styles.rings} />
      <Text variant="caption" color="primary">
        {account.email ?? 'Signed in with Apple'}
      </Text>
      <Text variant="heading">{title}</Text>
      <Text color="textMuted">{detail}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({ rings: { position: 'absolute', bottom: -88, right: -72 } });
