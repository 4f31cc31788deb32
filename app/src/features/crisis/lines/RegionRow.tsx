import MapPin from 'lucide-react-native/icons/map-pin';
import { ListRow } from '../../../ui/List';
import { ELSEWHERE_NAME } from './regions';
import { useRegion } from './useRegion';

export function RegionRow({ onPress }: { onPress(): void }) {
  const name = useRegion()?.name ?? ELSEWHERE_NAME;
  return <ListRow icon={MapPin} title={name} detail="Change region" onPress={onPress} />;
}
