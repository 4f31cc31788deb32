import type { LucideIcon } from 'lucide-react-native';
import { ListRow } from '../../../ui/List';

type Props = { icon: LucideIcon; title: string; detail: string; onPress(): void };

/** A row that calls or texts someone. It has no chevron, which would promise another screen. */
export function ReachRow(props: Props) {
  return <ListRow {...props} tone="care" trailing={null} />;
}
