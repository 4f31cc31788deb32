import { useIsFocused } from '@react-navigation/native';
import { notifyManager, type QueryFilters, useQueryClient } from '@tanstack/react-query';
import { useCallback, useSyncExternalStore } from 'react';
import { RetryNotice } from './ui/RetryNotice';

/** Only the screen in view has active reads. */
const FAILED: QueryFilters = { type: 'active', predicate: ({ state }) => state.status === 'error' };

/** For a screen that carries on when a read fails, where the gap would look like lost records. */
export function UnreadNotice() {
  const queryClient = useQueryClient();
  const cache = queryClient.getQueryCache();
  const isFocused = useIsFocused();
  const hasFailed = useSyncExternalStore(
    // Batched, since the cache also changes while other components render.
    useCallback((listener) => cache.subscribe(notifyManager.batchCalls(listener)), [cache]),
    () => isFocused && cache.findAll(FAILED).length > 0,
  );

  if (!hasFailed) return null;
  return (
    <RetryNotice
      message="Some of this page couldn’t be read. Nothing you saved has been changed."
      onRetry={() => queryClient.refetchQueries(FAILED)}
    />
  );
}
