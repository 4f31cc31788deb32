import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { SyncBadge } from '../../SyncBadge';
import { List, ListRow } from '../../ui/List';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { UnreadState } from '../../ui/States';
import { Text } from '../../ui/Text';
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
          <ListRow key={item.id} title={item.body.text} onPress={() => open(item)} />
        ))}
        <ListRow
          icon={Plus}
          title="Add a line"
          fullName={`Add a line: ${part.title}`}
          trailing={null}
          onPress={open}
        />
      </List>
      {items.map((item) => (
        <SyncBadge key={item.id} record={item} />
      ))}
    </Section>
  );
}

function Parts() {
  const plan = useLocalQuery(['safetyPlan'], listPlanItems);
  if (!plan.isSuccess) return <UnreadState query={plan} />;

  return planParts.map((part, index) => (
    <Part
      key={part.id}
      number={index + 1}
      part={part}
      items={plan.data.filter(({ body }) => body.part === part.id)}
    />
  ));
}

export function SafetyPlanScreen() {
  return (
    <Screen
      title="Safety plan"
      hint="Write it on a steadier day, for a night when thinking is hard. Start at the top, and move down if a step isn’t enough."
    >
      <Parts />
      <Text variant="caption" color="textMuted">
        The six steps draw on research by Barbara Stanley and Gregory Brown. A plan does not replace
        care, and it is worth going through with a doctor or therapist.
      </Text>
    </Screen>
  );
}
