import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import Leaf from 'lucide-react-native/icons/leaf';
import Sprout from 'lucide-react-native/icons/sprout';
import { StyleSheet } from 'react-native';
import { useMember } from '../../../member';
import { useServices } from '../../../services';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { Notice } from '../../../ui/Notice';
import { Row, Stack } from '../../../ui/Stack';
import { UnreadState } from '../../../ui/States';
import { Text } from '../../../ui/Text';
import { useIsLargeText } from '../../../ui/theme';
import { useLocalQuery } from '../../../useLocalQuery';
import { useToday } from '../../../useNow';
import { TellGuideButton } from '../../memory/TellGuideButton';
import { useCanWrite } from '../../subscription/useAccess';
import type { Insight } from './insights';
import { dismissInsight, readPatterns } from './insightStorage';
import { momentForInsight } from './momentForInsight';

function InsightCard({ insight, today }: { insight: Insight; today: string }) {
  const { random } = useServices();
  const { db } = useMember();
  const navigation = useNavigation();
  const moment = momentForInsight(insight, useCanWrite());
  const dismiss = useMutation({
    mutationFn: () => dismissInsight(db, random.id(), insight.key, today),
  });
  const usualVariant = insight.isFirm ? 'heading' : 'body';
  // In large text, either of those would break a long word in the member's tag.
  const variant = useIsLargeText() ? 'label' : usualVariant;

  return (
    <Card tone="tint" gap={4} style={styles.card}>
      <Text variant={variant}>{insight.text}</Text>
      <Row wraps spreads style={styles.actions}>
        <Button
          label={`Try “${moment.title}”`}
          icon={Leaf}
          variant="link"
          onPress={() => navigation.navigate('Moment', { moment })}
        />
        <TellGuideButton
          label="Let the guide know"
          notes={[{ kind: 'pattern', text: insight.text }]}
        />
        <Button
          label="Dismiss"
          fullName={`Dismiss: ${insight.text}`}
          variant="link"
          tone="textMuted"
          onPress={dismiss.mutate}
        />
      </Row>
    </Card>
  );
}

export function InsightCards() {
  const today = useToday();
  const patterns = useLocalQuery(['patterns', today], (db) => readPatterns(db, today));
  if (!patterns.isSuccess) return <UnreadState query={patterns} />;

  const { hasEnoughMoods, insights } = patterns.data;
  if (!hasEnoughMoods)
    return <Notice icon={Sprout} message="Log a few more moods to see patterns." />;
  if (insights.length === 0)
    return <Notice icon={Sprout} message="No new pattern stands out at the moment." />;

  return (
    <Stack gap={12}>
      {insights.map((insight) => (
        <InsightCard key={insight.key} insight={insight} today={today} />
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({ card: { paddingBottom: 8 }, actions: { rowGap: 0 } });
