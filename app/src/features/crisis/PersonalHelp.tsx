import type { UseQueryResult } from '@tanstack/react-query';
import UserRound from 'lucide-react-native/icons/user-round';
import { List, ListRow } from '../../ui/List';
import { Section } from '../../ui/Section';
import { useGateQuery } from '../../useLocalQuery';
import { listSafetyContacts, type StoredContact } from '../safetyContacts/contactStorage';
import { PlanSummary } from '../safetyPlan/PlanSummary';
import { listPlanItems } from '../safetyPlan/planStorage';
import { OtherLineRows } from './lines/Numbers';
import { ReachRow } from './lines/ReachRow';
import { linesOf } from './lines/regions';
import { useRegion } from './lines/useRegion';

// With no member, these reads stay pending, and help shows the public numbers alone.

function useContacts(): UseQueryResult<StoredContact[]> {
  return useGateQuery(['safetyContacts'], listSafetyContacts);
}

export function ContactRows() {
  const contacts = useContacts();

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
    <ReachRow
      key={id}
      icon={UserRound}
      title={`Call ${body.name}`}
      detail={body.phone}
      onPress={(reach) => reach.call(body.phone)}
    />
  ));
}

/** Everyone beyond the emergency number and the main crisis line, if there is anyone. */
export function MorePeople() {
  const contacts = useContacts();
  const hasOtherLines = linesOf(useRegion(), 'crisis').length > 1;

  if (!hasOtherLines && !contacts.data?.length && !contacts.isError) return null;
  return (
    <List>
      <ContactRows />
      <OtherLineRows />
    </List>
  );
}

export function OwnPlan() {
  const plan = useGateQuery(['safetyPlan'], listPlanItems);

  if (plan.isError) {
    return (
      <List>
        <ListRow title="Your safety plan didn’t open" detail="Try again" onPress={plan.refetch} />
      </List>
    );
  }
  if (!plan.data?.length) return null;
  return (
    <Section title="Your safety plan">
      <PlanSummary items={plan.data} />
    </Section>
  );
}
