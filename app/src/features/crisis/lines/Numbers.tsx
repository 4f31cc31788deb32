import Globe from 'lucide-react-native/icons/globe';
import Siren from 'lucide-react-native/icons/siren';
import { useReach } from '../../../reach/useReach';
import { List, ListRow } from '../../../ui/List';
import { Section } from '../../../ui/Section';
import { LineRows } from './LineRows';
import { ReachRow } from './ReachRow';
import { linesOf } from './regions';
import { useRegion } from './useRegion';

const DIRECTORY = 'findahelpline.com';

export function EmergencyRow() {
  const region = useRegion();
  const reach = useReach();

  if (!region) {
    return (
      <ListRow
        icon={Siren}
        tone="care"
        title="Call your local emergency number"
        detail="If life is at risk"
      />
    );
  }
  return (
    <ReachRow
      icon={Siren}
      title={`Call ${region.emergency}`}
      detail={`Emergency services · ${region.name}`}
      onPress={() => reach.call(region.emergency)}
    />
  );
}

/** The region's main crisis line, or a directory where we know of none. */
export function FirstLineRows() {
  const [firstLine] = linesOf(useRegion(), 'crisis');
  const reach = useReach();

  if (firstLine) return <LineRows lines={[firstLine]} />;
  return (
    <ReachRow
      icon={Globe}
      title="Find a crisis line"
      detail={`${DIRECTORY} · Needs a connection`}
      onPress={() => reach.visit(DIRECTORY)}
    />
  );
}

export function OtherLineRows() {
  return <LineRows lines={linesOf(useRegion(), 'crisis').slice(1)} />;
}

export function AbuseLines() {
  const lines = linesOf(useRegion(), 'abuse');
  if (lines.length === 0) return null;

  return (
    <Section
      title="Domestic abuse"
      hint="For anyone who is frightened, controlled or hurt by someone close to them."
    >
      <List>
        <LineRows lines={lines} />
      </List>
    </Section>
  );
}
