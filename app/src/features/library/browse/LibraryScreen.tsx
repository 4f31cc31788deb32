import { FlashList } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { listPadding } from '../../../ui/Page';
import { Screen } from '../../../ui/Screen';
import { SearchField } from '../../../ui/SearchField';
import { Stack } from '../../../ui/Stack';
import { EmptyState, UnreadState } from '../../../ui/States';
import { Text } from '../../../ui/Text';
import { Title } from '../../../ui/Title';
import { useLocalQuery } from '../../../useLocalQuery';
import type { Reader } from '../../../db/database';
import { hasCatalogue } from '../store/catalogue';
import { type Match, MAX_MATCHES, searchLibrary } from '../store/searchLibrary';
import { MatchRow } from './MatchRow';
import { Shelves } from './Shelves';

/** Null where there is nothing to search for, or nothing to search in. */
async function readMatches(db: Reader, typed: string): Promise<Match[] | null> {
  if (typed.trim() === '' || !(await hasCatalogue(db))) return null;
  return searchLibrary(db, typed);
}

function NoMatches() {
  return (
    <EmptyState
      icon={SearchX}
      title="Nothing by that name"
      message="Try one plain word, such as “sleep” or “worry”, or clear the search to browse."
    />
  );
}

export function LibraryScreen() {
  const [typed, setTyped] = useState('');
  const matches = useLocalQuery(['librarySearch', typed], (db) => readMatches(db, typed), {
    keepsPrevious: true,
  });

  const header = (
    <Stack style={styles.header}>
      <Title text="Library" />

      <SearchField label="Search the Library" value={typed} onChangeText={setTyped} />
    </Stack>
  );
  const footer = (
    <>
      {!matches.isSuccess && <UnreadState query={matches} />}
      {matches.data === null && <Shelves />}
      {matches.data?.length === 0 && <NoMatches />}
      {matches.data?.length === MAX_MATCHES && (
        <Text variant="caption" color="textMuted" align="center" style={styles.more}>
          These are the first {MAX_MATCHES}. Add a word to narrow them down.
        </Text>
      )}
    </>
  );

  return (
    <Screen isBare>
      <FlashList
        data={matches.data}
        keyExtractor={({ moduleId, lessonId }) => `${moduleId}/${lessonId}`}
        renderItem={({ item }) => <MatchRow match={item} />}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={listPadding}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: 12 }, more: { paddingTop: 20 } });
