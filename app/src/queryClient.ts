import { notifyManager, QueryClient } from '@tanstack/react-query';
import { explain } from './memberError';
import { showFailure } from './ui/toast';

// By default a screen hears of a change on a timer. The second of two quick taps could get there
// first, find its button still enabled, and save or send twice.
notifyManager.setScheduler(queueMicrotask);

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // By default both would pause while offline, though they only touch this phone.
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      // A form that shows its own error replaces this handler.
      mutations: {
        networkMode: 'always',
        gcTime: 0,
        onError: (error) => showFailure(explain(error)),
      },
    },
  });
}

/** Marks every read as stale. The screen in view reads again, and the others when next shown. */
export async function refreshReads(queryClient: QueryClient): Promise<void> {
  // Without the cancel, a commit during a first read would leave the old data showing.
  await queryClient.cancelQueries();
  await queryClient.invalidateQueries();
}
