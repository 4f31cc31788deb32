import { useIsFocused } from '@react-navigation/native';
import {
  keepPreviousData,
  type QueryKey,
  skipToken,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Reader } from './db/database';
import { PAGE_SIZE } from './db/readRecords';
import { useMember, useOptionalMember } from './member';

type Read<Data> = (db: Reader) => Promise<Data>;

/** `keepsPrevious` holds the old data on screen while a new key is read, to avoid a flicker. */
export function useLocalQuery<Data>(
  key: QueryKey,
  read: Read<Data>,
  { keepsPrevious = false } = {},
): UseQueryResult<Data> {
  const { id, db } = useMember();
  return useQuery({
    queryKey: [id, ...key],
    queryFn: () => read(db),
    // Not `subscribed`: the data would be dropped behind another screen, and a form with it.
    enabled: useIsFocused(),
    placeholderData: keepsPrevious ? keepPreviousData : undefined,
  });
}

/** Stays current outside the navigator too, and stays pending while nobody is signed in. */
export function useGateQuery<Data>(key: QueryKey, read: Read<Data>): UseQueryResult<Data> {
  const member = useOptionalMember();
  return useQuery({
    queryKey: [member?.id, ...key],
    queryFn: member ? () => read(member.db) : skipToken,
  });
}

function joinPages<Row>({ pages }: { pages: Row[][] }): Row[] {
  return pages.flat();
}

export type PagedQuery<Row> = UseInfiniteQueryResult<Row[]>;

/**
 * A long list. `readPage` gives up to PAGE_SIZE rows that come after the given one.
 * A list that pages by something other than a count says when it `hasMore`.
 */
export function usePagedQuery<Row>(
  key: QueryKey,
  readPage: (db: Reader, after: NoInfer<Row> | null) => Promise<Row[]>,
  hasMore = (page: Row[]) => page.length === PAGE_SIZE,
): PagedQuery<Row> {
  const { id, db } = useMember();
  return useInfiniteQuery({
    queryKey: [id, ...key],
    queryFn: ({ pageParam }) => readPage(db, pageParam as Row | null),
    initialPageParam: null as Row | null,
    getNextPageParam: (page) => (hasMore(page) ? page.at(-1) : undefined),
    select: joinPages<Row>,
    enabled: useIsFocused(),
    // Otherwise, opening the list again would reread every page that was once scrolled through.
    gcTime: 0,
  });
}

export function loadNextPage<Row>(query: PagedQuery<Row>): void {
  if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
}
