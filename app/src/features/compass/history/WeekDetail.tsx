import { SyncBadge } from '../../../SyncBadge';
import { List, ListRow } from '../../../ui/List';
import { Section } from '../../../ui/Section';
import { Text } from '../../../ui/Text';
import { useLocalQuery } from '../../../useLocalQuery';
import { Bullseye } from '../bullseye/Bullseye';
import { type PlacedValue, RING_NAMES, ringOf } from '../rings';
import { type CompassWeek, findWeekBefore } from '../snapshotStorage';
import { SmallStepCard } from '../step/SmallStepCard';

function describePlace({ valueId, ring }: PlacedValue, earlier: PlacedValue[]): string {
  const earlierRing = ringOf(valueId, earlier) ?? ring;
  if (ring === earlierRing) return RING_NAMES[ring];
  return `${RING_NAMES[ring]} · ${ring < earlierRing ? 'closer' : 'further'} than last time`;
}

export function WeekDetail({ week }: { week: CompassWeek }) {
  const before = useLocalQuery(['weekBefore', week.id], (db) => findWeekBefore(db, week.id));
  const earlier = before.data?.placed ?? [];

  return (
    <>
      <Bullseye placed={week.placed} earlier={earlier} />
      <SyncBadge record={week} />
      <List>
        {week.placed.map((value) => (
          <ListRow key={value.valueId} title={value.label} detail={describePlace(value, earlier)} />
        ))}
      </List>
      {week.body.note !== '' && (
        <Section title="Your note">
          <Text>{week.body.note}</Text>
        </Section>
      )}
      <SmallStepCard week={week} />
    </>
  );
}
