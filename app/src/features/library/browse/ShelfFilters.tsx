import { ChipStrip } from '../../../ui/ChipStrip';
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
    <ChipStrip
      label="Show"
      options={[NO_FILTER, ...filters]}
      isChosen={({ label }) => label === chosen.label}
      onChoose={onChoose}
    />
  );
}
