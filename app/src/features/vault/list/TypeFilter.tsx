import type { EntryType } from '@self-care/domain/vault/entryContent';
import { useWindowDimensions } from 'react-native';
import { ChipStrip } from '../../../ui/ChipStrip';
import { Segments } from '../../../ui/Segments';
import { ENTRY_TYPES, KINDS } from '../kinds';

const WIDTH_FOR_ALL_FIVE = 375;
const OPTIONS = [
  { value: null, label: 'All' },
  ...ENTRY_TYPES.map((type) => ({ value: type, label: KINDS[type].filterName })),
];

type Props = { chosen: EntryType | null; onChoose(type: EntryType | null): void };

export function TypeFilter({ chosen, onChoose }: Props) {
  const { width, fontScale } = useWindowDimensions();
  const choice = { label: 'Kind of entry', options: OPTIONS };

  if (width / fontScale >= WIDTH_FOR_ALL_FIVE) {
    return <Segments {...choice} chosen={chosen} onChoose={onChoose} />;
  }
  return (
    <ChipStrip
      {...choice}
      isChosen={({ value }) => value === chosen}
      onChoose={({ value }) => onChoose(value)}
    />
  );
}
