import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useServices } from '../../services';
import { Notice } from '../../ui/Notice';
import { useNow } from '../../useNow';
import { whenTrialEnds } from './describeSubscription';
import { ManageButton } from './ManageButton';
import { useAccount } from './useAccess';

/** Shows nothing until two days before a trial ends. */
export function TrialEndingNotice() {
  const { locale } = useServices();
  const entitlement = useAccount().data?.entitlement;
  const now = useNow();

  const when = entitlement && whenTrialEnds(entitlement, now, locale.uses24HourClock);
  if (!when) return null;
  return (
    <Notice
      icon={CalendarClock}
      message={`Your free trial ends ${when}. It then becomes a paid subscription, unless it is cancelled at least 24 hours before.`}
    >
      <ManageButton />
    </Notice>
  );
}
