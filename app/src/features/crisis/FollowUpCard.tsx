import { useNavigation } from '@react-navigation/native';
import { localDateOf } from '@self-care/domain/localTime';
import { useMutation } from '@tanstack/react-query';
import { StyleSheet } from 'react-native';
import { useMember } from '../../member';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { useLocalQuery } from '../../useLocalQuery';
import { useNow } from '../../useNow';
import { findCheckToFollowUp } from './afterCheckIn';
import { listRecentChecks, saveCrisisCheck, type StoredCheck } from './crisisStorage';

export function FollowUpCard() {
  const { db } = useMember();
  const navigation = useNavigation();
  const now = useNow();
  const checks = useLocalQuery(['recentChecks'], listRecentChecks);
  const markAsked = useMutation({
    mutationFn: ({ id, body }: StoredCheck) =>
      saveCrisisCheck(db, id, { ...body, isFollowedUp: true }),
  });

  const check = checks.data && findCheckToFollowUp(checks.data, localDateOf(now), now);
  if (!check) return null;

  const answerWith = (route?: 'Help' | 'SafetyPlan') => {
    markAsked.mutate(check);
    if (route) navigation.navigate(route);
  };

  return (
    <Card tone="tint" style={styles.endsInLink}>
      <Text variant="heading">How are things today?</Text>
      <Text>
        You went through a hard stretch recently. Whatever today is like, it’s good you’re here.
      </Text>
      <Button label="Check in" variant="outlined" onPress={() => answerWith('Help')} />
      <Button
        label="Open my safety plan"
        variant="outlined"
        onPress={() => answerWith('SafetyPlan')}
      />
      <Button label="Not now" variant="link" onPress={answerWith} />
    </Card>
  );
}

const styles = StyleSheet.create({ endsInLink: { paddingBottom: 8 } });
