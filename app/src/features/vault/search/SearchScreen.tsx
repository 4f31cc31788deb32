import { FlashList } from '@shopify/flash-list';
import SearchIcon from 'lucide-react-native/icons/search';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { listPadding } from '../../../ui/Page';
import { Screen } from '../../../ui/Screen';
import { SearchField } from '../../../ui/SearchField';
import { EmptyState, ErrorState, LoadingState } from '../../../ui/States';
import { Text } from '../../../ui/Text';
import { GUTTER } from '../../../ui/tokens';
import { EntryRow } from '../list/EntryRow';
import { termsOf } from './matching';
import { type Search, useSearch } from './useSearch';

function countEntries(count: number): string {
  return count === 1 ? '1 entry' : `${count.toLocaleString('en')} entries`;
}

function Outcome({ found, unreadable, isFinished, isError, retry }: Search) {
  if (isError) return <ErrorState onRetry={retry} />;
  if (!isFinished) return <LoadingState />;

  const leftOut =
    unreadable > 0 ? ` This leaves out ${countEntries(unreadable)} that won’t open here.` : '';
  if (found.length === 0) {
    return (
      <EmptyState
        icon={SearchIcon}
        title="Nothing found"
        message={`Try fewer words, or part of one.${leftOut}`}
      />
    );
  }
  return (
    <Text
      variant="caption"
      color="textMuted"
      align="center"
      aria-live="polite"
      style={styles.count}
    >
      Found in {countEntries(found.length)}.{leftOut}
    </Text>
  );
}

export function SearchScreen() {
  const [typed, setTyped] = useState('');
  const terms = useMemo(() => termsOf(typed), [typed]);
  const search = useSearch(terms);

  const invitation = (
    <EmptyState
      icon={SearchIcon}
      title="Find something you wrote"
      message="This looks through titles and text, here on your phone. What you search for is never sent or kept."
    />
  );
  return (
    <Screen isBare>
      <View style={styles.field}>
        <SearchField autoFocus label="Words to find" value={typed} onChangeText={setTyped} />
      </View>
      <FlashList
        data={search.found}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <EntryRow entry={item} previous={search.found[index - 1]} terms={search.terms} />
        )}
        ListFooterComponent={terms.length === 0 ? invitation : <Outcome {...search} />}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.results}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: GUTTER, paddingVertical: 4 },
  results: { ...listPadding, paddingTop: 0 },
  count: { paddingTop: 24 },
});
