import Globe from 'lucide-react-native/icons/globe';
import Siren from 'lucide-react-native/icons/siren';
import { List, ListRow } from '../../../ui/List';
import { Section } from '../../../ui/Section';
import { LineRows } from './LineRows';
import { ReachRow } from './ReachRow';
import { linesOf } from './regions';
import { useRegion } from './useRegion';

const DIRECTORY = 'findahelpline.com';

export function EmergencyRow() {
  const region = useRegion();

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
      onPress={(reach) => reach.call(region.emergency)}
    />
  );
}

function DirectoryRow({ title }: { title: string }) {
  return (
    <ReachRow
      icon={Globe}
      title={title}
      detail={`${DIRECTORY} · Needs a connection`}
      onPress={(reach) => reach.visit(DIRECTORY)}
    />
  );
}

/** The region's main crisis line, or a directory where we know of none. */
export function FirstLineRows() {
  const [firstLine] = linesOf(useRegion(), 'crisis');

  if (firstLine) return <LineRows lines={[firstLine]} />;
  return <DirectoryRow title="Find a crisis line" />;
}

export function OtherLineRows() {
  return <LineRows lines={linesOf(useRegion(), 'crisis').slice(1)} />;
}

export function AbuseLines() {
  const lines = linesOf(useRegion(), 'abuse');

  return (
    <Section
      title="Domestic abuse"
      hint="For anyone who is frightened, controlled or hurt by someone close to them."
    >
      <List>
        {lines.length > 0 ? (
          <LineRows lines={lines} />
        ) : (
          <DirectoryRow title="Find an abuse helpline" />
        )}
      </List>
    </Section>
  );
}
