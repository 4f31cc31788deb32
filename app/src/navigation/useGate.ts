import type { Reader } from '../db/database';
import { hasCaughtUp } from '../db/hasCaughtUp';
import { useSessionStatus } from '../features/account/SessionProvider';
import { hasDeclinedPaywall } from '../features/subscription/accountStorage';
import { useAccount } from '../features/subscription/useAccess';
import { usePreferences } from '../preferences';
import { useGateQuery } from '../useLocalQuery';
import { useSettings } from '../useSettings';

export type Gate =
  | 'opening'
  | 'failed'
  | 'deleted'
  | 'welcome'
  | 'signIn'
  | 'firstSync'
  | 'onboarding'
  | 'paywall'
  | 'open';

async function readProgress(db: Reader): Promise<{ isCaughtUp: boolean; hasDeclined: boolean }> {
  return {
    isCaughtUp: (await hasCaughtUp.read(db)) === true,
    hasDeclined: (await hasDeclinedPaywall.read(db)) === true,
  };
}

/** The first thing that stands between the member and the tabs. */
export function useGate(): Gate {
  const { status: preferencesStatus, preferences } = usePreferences();
  const session = useSessionStatus();
  const settings = useSettings();
  const account = useAccount();
  const progress = useGateQuery(['gateProgress'], readProgress);

  if (preferencesStatus === 'failed' || session === 'failed') return 'failed';
  if (preferencesStatus === 'reading' || session === 'opening') return 'opening';
  if (session === 'deleted') return 'deleted';
  if (preferences.agreements === null) return 'welcome';
  if (session !== 'signedIn') return 'signIn';

  if (settings.isLoadingError || account.isLoadingError || progress.isLoadingError) return 'failed';
  if (!settings.data || !progress.data || account.data === undefined) return 'opening';
  if (account.data === null) return 'firstSync';
  if (!settings.data.onboardedAt) return progress.data.isCaughtUp ? 'onboarding' : 'firstSync';
  if (account.data.entitlement.status === 'none' && !progress.data.hasDeclined) return 'paywall';
  return 'open';
}
