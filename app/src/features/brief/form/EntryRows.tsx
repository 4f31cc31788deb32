import { useNavigation, useRoute } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import PenLine from 'lucide-react-native/icons/pen-line';
import { ListRow } from '../../../ui/List';
import { type DayRange, isWithin } from '../dayRange';
import { KIND_NAMES, type Tick } from '../entries/offeredEntries';

const KINDS = [
  { kind: 'exercise', icon: BookOpen },
  { kind: 'journal', icon: PenLine },
] as const;

export function EntryRows({ range, ticks }: { range: DayRange; ticks: Tick[] }) {
  const { navigate } = useNavigation();
  const briefRouteKey = useRoute().key;
  const inRange = ticks.filter(({ localDate }) => isWithin(range, localDate));

  return KINDS.map(({ kind, icon }) => {
    const count = inRange.filter((tick) => tick.kind === kind).length;
    return (
      <ListRow
        key={kind}
        icon={icon}
        title={KIND_NAMES[kind]}
        detail={count === 0 ? 'None chosen' : `${count} chosen`}
        onPress={() => navigate('BriefEntries', { kind, range, ticks, briefRouteKey })}
      />
    );
  });
}
