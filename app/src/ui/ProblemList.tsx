import { useState } from 'react';
import { Button } from './Button';
import { List, ListRow } from './List';
import { Section } from './Section';

const SHOWN_AT_FIRST = 4;
const SHOWN_EACH_TIME = 50;

type Props = { title: string; hint?: string; problems: { place: string; reason: string }[] };

/** What went wrong, and where. There can be thousands, so it shows a few at a time. */
export function ProblemList({ title, hint, problems }: Props) {
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  const hidden = problems.length - shown;

  if (problems.length === 0) return null;
  return (
    <Section title={title} hint={hint}>
      <List>
        {problems.slice(0, shown).map(({ place, reason }, index) => (
          <ListRow key={index} title={place} detail={reason} />
        ))}
      </List>
      {hidden > 0 && (
        <Button
          label={`Show more (${hidden.toLocaleString('en')} left)`}
          variant="link"
          onPress={() => setShown(shown + SHOWN_EACH_TIME)}
        />
      )}
    </Section>
  );
}
