import { useGateQuery } from '../../useLocalQuery';
import { useNow } from '../../useNow';
import { type GuideHold, guideHoldOf } from './afterCheckIn';
import { listRecentChecks } from './crisisStorage';

type Unread = { kind: 'unread'; isError: boolean; refetch(): unknown };

/** What a recent check-in means for the guide. It is derived, so it survives a restart and syncs. */
export function useGuideHold(): GuideHold | Unread {
  const { data, isError, refetch } = useGateQuery(['recentChecks'], listRecentChecks);
  const now = useNow();
  return data ? guideHoldOf(data, now) : { kind: 'unread', isError, refetch };
}
