import type { EntryType } from '@self-care/domain/vault/entryContent';
import { ScrollView, StyleSheet } from 'react-native';
import { Segments } from '../../../ui/Segments';
import { GUTTER } from '../../../ui/tokens';
import { ENTRY_TYPES, KINDS } from '../kinds';

const OPTIONS = [
  { value: null, label: 'All' },
  ...ENTRY_TYPES.map((type) => ({ value: type, label: KINDS[type].filterName })),
];

type Props = { chosen: EntryType | null; onChoose(type: EntryType | null): void };

/** It scrolls on a phone too narrow to give all five a thumb's width. */
export function TypeFilter({ chosen, onChoose }: Props) {
  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      style={styles.edgeToEdge}
      contentContainerStyle={styles.content}
    >
      <Segments label="Kind of entry" options={OPTIONS} chosen={chosen} onChoose={onChoose} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  edgeToEdge: { marginHorizontal: -GUTTER },
  content: { flexDirection: 'column', flexGrow: 1, minWidth: 375, paddingHorizontal: GUTTER },
});
