import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Row } from '../../ui/Stack';
import { ReadOnlyNotice } from '../subscription/ReadOnlyNotice';
import type { Moment } from './moment';
import { MomentTile } from './MomentTile';
import { grounding } from './practices/grounding';

/** Someone who reached for a practice that they cannot open is still given one that they can. */
export function ClosedMoment({ moment }: { moment: Moment }) {
  return (
    <Screen title={moment.title} hint={moment.occasion}>
      <ReadOnlyNotice ifUnsubscribed="This Moment comes with the subscription." />
      <Section title="For right now" hint="Every grounding Moment is still open to you.">
        <Row align="stretch" wraps>
          <MomentTile moment={grounding.hereWhereYouAre} />
          <MomentTile moment={grounding.aSmallDifference} />
        </Row>
      </Section>
    </Screen>
  );
}
