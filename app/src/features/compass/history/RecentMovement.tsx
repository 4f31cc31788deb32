import { useState } from 'react';
import { formatDay } from '../../../dates';
import { useServices } from '../../../services';
import { Section } from '../../../ui/Section';
import { Segments } from '../../../ui/Segments';
import { UnreadState } from '../../../ui/States';
import { useLocalQuery } from '../../../useLocalQuery';
import { useToday } from '../../../useNow';
import { listLatestWeeks } from '../snapshotStorage';
import { TrailList } from './TrailList';

const LATELY = { value: 12, label: 'Lately' };
const LONGER_VIEW = { value: 52, label: 'The longer view' };

export function RecentMovement() {
  const { clock } = useServices();
  const [count, setCount] = useState(LATELY.value);
  const latest = useLocalQuery(['latestWeeks', useToday()], (db) =>
    listLatestWeeks(db, clock.now(), LONGER_VIEW.value),
  );
  if (!latest.isSuccess) return <UnreadState query={latest} />;

  const weeks = latest.data.slice(0, count).reverse();
  const [first, second] = weeks;
  if (!first) return null;

  const hint = second
    ? `Since ${formatDay(first.body.localDate, 'd MMMM yyyy')}`
    : 'After your next check-in, each value gets a line of its own.';
  return (
    <Section title="How each value has moved" hint={hint}>
      {latest.data.length > LATELY.value && (
        <Segments
          label="How far back"
          options={[LATELY, LONGER_VIEW]}
          chosen={count}
          onChoose={setCount}
        />
      )}
      <TrailList weeks={weeks} />
    </Section>
  );
}
