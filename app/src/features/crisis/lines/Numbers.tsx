import Globe from 'lucide-react-native/icons/globe';
import Siren from 'lucide-react-native/icons/siren';
import { List, ListRow } from '../../../ui/List';
import { Section } from '../../../ui/Section';
import { LineRows } from './LineRows';
import { linesOf } from './regions';
import { useReach } from './useReach';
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
    <ListRow
      icon={Siren}
      tone="care"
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
    <ListRow
      icon={Globe}
      tone="care"
      title={DIRECTORY}
      detail="Finds a crisis line near you. Needs a connection."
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
