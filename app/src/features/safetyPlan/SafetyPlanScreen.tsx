import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';
import { SyncBadge } from '../../SyncBadge';
import { Icon } from '../../ui/Icon';
import { List, ListRow } from '../../ui/List';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { UnreadState } from '../../ui/States';
import { Text } from '../../ui/Text';
import { GUTTER } from '../../ui/tokens';
import { useLocalQuery } from '../../useLocalQuery';
import { type PlanPart, planParts } from './planParts';
import { listPlanItems, type StoredPlanItem } from './planStorage';

type PartProps = { number: number; part: PlanPart; items: StoredPlanItem[] };

function Part({ number, part, items }: PartProps) {
  const navigation = useNavigation();
  const open = (item?: StoredPlanItem) => navigation.navigate('SafetyPlanItem', { part, item });

  return (
    <Section
      title={`${number}. ${part.title}`}
      hint={items.length === 0 ? part.question : undefined}
    >
      <List>
        {items.map((item) => (
          <View key={item.id}>
            <ListRow title={item.body.text} onPress={() => open(item)} />
            <View style={styles.badge}>
              <SyncBadge record={item} />
            </View>
          </View>
        ))}
        <ListRow
          title="Add a line"
          fullName={`Add a line: ${part.title}`}
          trailing={<Icon icon={Plus} color="primary" />}
          onPress={open}
        />
      </List>
    </Section>
  );
}

export function SafetyPlanScreen() {
  const plan = useLocalQuery(['safetyPlan'], listPlanItems);

  if (!plan.isSuccess) {
    return (
      <Screen title="Safety plan">
        <UnreadState query={plan} />
      </Screen>
    );
  }

  const hint =
    plan.data.length === 0
      ? 'Write it on a steadier day, for a night when thinking is hard.'
      : 'Start at the top, and move down if a step isn’t enough.';

  return (
    <Screen title="Safety plan" hint={hint}>
      {planParts.map((part, index) => (
        <Part
          key={part.id}
          number={index + 1}
          part={part}
          items={plan.data.filter(({ body }) => body.part === part.id)}
        />
      ))}
      <Text variant="caption" color="textMuted">
        The six steps draw on research by Barbara Stanley and Gregory Brown. A plan does not replace
        care, and it is worth going through with a doctor or therapist.
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({ badge: { paddingHorizontal: GUTTER } });
