import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator } from 'react-native';
import { ListRow } from './List';
import { useColors } from './theme';

type Props = {
  icon: LucideIcon;
  title: string;
  detail?: string;
  action: { isPending: boolean; mutate(): void };
};

/** A row that does something rather than opening a screen. It takes no second tap while it works. */
export function ActionRow({ action, ...row }: Props) {
  const { primary } = useColors();
  if (!action.isPending) return <ListRow {...row} onPress={action.mutate} trailing={null} />;
  const spinner = <ActivityIndicator accessible accessibilityLabel="Working" color={primary} />;
  return <ListRow {...row} trailing={spinner} />;
}
