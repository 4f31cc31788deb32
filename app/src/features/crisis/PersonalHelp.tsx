import UserRound from 'lucide-react-native/icons/user-round';
import { ListRow } from '../../ui/List';
import { Section } from '../../ui/Section';
import { useGateQuery } from '../../useLocalQuery';
import { listSafetyContacts } from '../safetyContacts/contactStorage';
import { PlanSummary } from '../safetyPlan/PlanSummary';
import { listPlanItems } from '../safetyPlan/planStorage';
import { useReach } from './lines/useReach';

// With no member, these reads stay pending, and help shows the public numbers alone.

export function ContactRows() {
  const contacts = useGateQuery(['safetyContacts'], listSafetyContacts);
  const reach = useReach();

  if (contacts.isError) {
    return (
      <ListRow
        icon={UserRound}
        title="Your contacts didn’t open"
        detail="Try again"
        onPress={contacts.refetch}
      />
    );
  }
  return contacts.data?.map(({ id, body }) => (
    <ListRow
      key={id}
      icon={UserRound}
      tone="care"
      title={`Call ${body.name}`}
      detail={body.phone}
      onPress={() => reach.call(body.phone)}
    />
  ));
}

export function OwnPlan() {
  const plan = useGateQuery(['safetyPlan'], listPlanItems);

  if (plan.isError)
    return (
      <ListRow title="Your safety plan didn’t open" detail="Try again" onPress={plan.refetch} />
    );
  if (!plan.data?.length) return null;
  return (
    <Section title="Your safety plan">
      <PlanSummary items={plan.data} />
    </Section>
  );
}
