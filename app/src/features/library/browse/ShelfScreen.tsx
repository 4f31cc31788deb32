import type { StaticScreenProps } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { PagedList } from '../../../PagedList';
import { Screen } from '../../../ui/Screen';
import { Stack } from '../../../ui/Stack';
import { EmptyState } from '../../../ui/States';
import { Text } from '../../../ui/Text';
import { Title } from '../../../ui/Title';
import { usePagedQuery } from '../../../useLocalQuery';
import { FRAMEWORKS } from '../frameworks';
import { type ListedModule, listShelfPage, type Shelf } from '../store/browseQueries';
import { capitalised } from '../wording';
import { ModuleCard } from './ModuleCard';
import { NO_FILTER, ShelfFilters } from './ShelfFilters';

const LEVEL_NAMES = ['Good places to start', 'Going further', 'Deeper, or for particular times'];

function titleOf({ framework, topic }: Shelf): { text: string; hint?: string } {
  if (framework) {
    const { gist, name } = FRAMEWORKS[framework];
    return { text: gist, hint: `Ideas from ${name.toLowerCase()}.` };
  }
  if (topic) return { text: capitalised(topic) };
  return { text: 'On this phone', hint: 'These open without a connection.' };
}

export function ShelfScreen({ route: { params: shelf } }: StaticScreenProps<Shelf>) {
  const [filter, setFilter] = useState(NO_FILTER);
  const narrowed = { ...shelf, ...filter.narrowsTo };
  const modules = usePagedQuery<ListedModule>(['shelf', narrowed], (db, after) =>
    listShelfPage(db, narrowed, after),
  );

  return (
    <Screen isBare>
      <PagedList
        query={modules}
        header={
          <Stack>
            <Title {...titleOf(shelf)} />
            <ShelfFilters shelf={shelf} chosen={filter} onChoose={setFilter} />
          </Stack>
        }
        empty={
          <EmptyState
            icon={BookOpen}
            title="Nothing here yet"
            message="A module stays on this phone once you open a lesson in it, or download it."
          />
        }
        renderRow={(module, previous) => (
          <Stack gap={12} style={styles.row}>
            {module.level !== previous?.level && (
              <Text variant="label" color="textMuted" role="heading" style={styles.row}>
                {LEVEL_NAMES[module.level - 1]}
              </Text>
            )}
            <ModuleCard module={module} />
          </Stack>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ row: { paddingTop: 12 } });
