import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { listPadding } from './ui/Page';
import { ErrorState, LoadingState } from './ui/States';
import { loadNextPage, type PagedQuery } from './useLocalQuery';

type Props<Row> = {
  query: PagedQuery<Row>;
  header: ReactElement;
  empty?: ReactElement;
  /** `previous` lets a row start a new group, such as a day or a month. */
  renderRow(row: Row, previous: Row | undefined): ReactElement;
};

/** A list of any length, with its loading, failed and empty states. It goes in a bare screen. */
export function PagedList<Row extends { id: string }>({
  query,
  header,
  empty,
  renderRow,
}: Props<Row>) {
  return (
    <FlashList
      data={query.data}
      keyExtractor={(row) => row.id}
      renderItem={({ item, index }) => renderRow(item, query.data?.[index - 1])}
      onEndReached={() => loadNextPage(query)}
      ListHeaderComponent={header}
      ListEmptyComponent={query.isSuccess ? empty : undefined}
      ListFooterComponent={
        <>
          {query.isPending && <LoadingState />}
          {query.isError && <ErrorState onRetry={query.refetch} />}
        </>
      }
      // Otherwise a new first row would arrive out of sight, above the old one.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={listPadding}
    />
  );
}
