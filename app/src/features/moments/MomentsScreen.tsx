import { useState } from 'react';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Segments } from '../../ui/Segments';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { CATEGORIES, type Category } from './moment';
import { MomentTile } from './MomentTile';
import { allMoments } from './practices/allMoments';

/** In everyday words, which also fit side by side on a small phone. */
const NEEDS: { value: Category; label: string }[] = [
  { value: 'grounding', label: 'Steady' },
  { value: 'defusion', label: 'Unhook' },
  { value: 'selfCompassion', label: 'Soften' },
];

export function MomentsScreen() {
  const [category, setCategory] = useState<Category>('grounding');
  const moments = allMoments.filter((moment) => moment.category === category);

  return (
    <Screen title="Moments">
      <Segments label="Kind of Moment" options={NEEDS} chosen={category} onChoose={setCategory} />
      <Section title={CATEGORIES[category].name} hint={CATEGORIES[category].hint}>
        <Row align="stretch" wraps>
          {moments.map((moment) => (
            <MomentTile key={moment.id} moment={moment} />
          ))}
        </Row>
      </Section>
      <Text variant="caption" color="textMuted">
        Skip any step that doesn’t suit you, and never practise while driving. Written by an AI
        model. Not reviewed by a clinician. Not a substitute for care.
      </Text>
    </Screen>
  );
}
