import type { EntryType } from '@self-care/domain/vault/entryContent';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '../../../ui/Chip';
import { GUTTER } from '../../../ui/tokens';
import { ENTRY_TYPES, KINDS } from '../kinds';

type Props = { chosen: EntryType | null; onChoose(type: EntryType | null): void };

export function TypeFilter({ chosen, onChoose }: Props) {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Kind of entry"
      showsHorizontalScrollIndicator={false}
      style={styles.edgeToEdge}
      contentContainerStyle={styles.chips}
    >
      {[null, ...ENTRY_TYPES].map((type) => (
        <Chip
          key={type ?? 'all'}
          role="radio"
          label={type ? KINDS[type].filterName : 'All'}
          isChosen={type === chosen}
          onPress={() => onChoose(type)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  edgeToEdge: { marginHorizontal: -GUTTER },
  chips: { gap: 8, paddingHorizontal: GUTTER },
});
