import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '../../../ui/Chip';
import { GUTTER } from '../../../ui/tokens';
import { useLocalQuery } from '../../../useLocalQuery';
import { FRAMEWORKS } from '../frameworks';
import { readShelfContents, type Shelf, type ShelfContents } from '../store/browseQueries';
import { capitalised } from '../wording';

export type Filter = { label: string; narrowsTo: Shelf };

export const NO_FILTER: Filter = { label: 'All', narrowsTo: {} };

/** A framework's shelf narrows by topic, and any other by framework. */
function filtersOf(shelf: Shelf, { frameworks, topics }: ShelfContents): Filter[] {
  if (shelf.framework) {
    return topics.map((topic) => ({ label: capitalised(topic), narrowsTo: { topic } }));
  }
  return frameworks.map(({ framework }) => ({
    label: FRAMEWORKS[framework].badge,
    narrowsTo: { framework },
  }));
}

type Props = { shelf: Shelf; chosen: Filter; onChoose(filter: Filter): void };

export function ShelfFilters({ shelf, chosen, onChoose }: Props) {
  const contents = useLocalQuery(['shelfContents', shelf], (db) => readShelfContents(db, shelf));
  const filters = contents.data ? filtersOf(shelf, contents.data) : [];
  if (filters.length === 0) return null;

  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Show"
      showsHorizontalScrollIndicator={false}
      style={styles.edgeToEdge}
      contentContainerStyle={styles.chips}
    >
      {[NO_FILTER, ...filters].map((filter) => (
        <Chip
          key={filter.label}
          role="radio"
          label={filter.label}
          isChosen={filter.label === chosen.label}
          onPress={() => onChoose(filter)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  edgeToEdge: { marginHorizontal: -GUTTER },
  chips: { gap: 8, paddingHorizontal: GUTTER },
});
