import MapPin from 'lucide-react-native/icons/map-pin';
import { ListRow } from '../../../ui/List';
import { useRegion } from './useRegion';

export function RegionRow({ onPress }: { onPress(): void }) {
  const name = useRegion()?.name ?? 'Somewhere else';
  return <ListRow icon={MapPin} title={name} detail="Change region" onPress={onPress} />;
}
