import CompassIcon from 'lucide-react-native/icons/compass';
import { useState } from 'react';
import { EmptyState, UnreadState } from '../../ui/States';
import { useConfirmLeaving } from '../../useConfirmLeaving';
import { useCanWrite } from '../subscription/useAccess';
import { CheckIn } from './checkIn/CheckIn';
import { UNTOUCHED } from './checkIn/draft';
import { LatestCheckIn } from './checkIn/LatestCheckIn';
import { CompassFrame } from './CompassFrame';
import { useCompass } from './useCompass';
import { describeCountProblem } from './values/valueCount';

export function CompassScreen() {
  const compass = useCompass();
  const canWrite = useCanWrite();
  const [draft, setDraft] = useState(UNTOUCHED);
  const hasBegun = draft !== UNTOUCHED;
  const leave = useConfirmLeaving(hasBegun);

  if (!compass.data) {
    return (
      <CompassFrame>
        <UnreadState query={compass} />
      </CompassFrame>
    );
  }

  // Once begun, a check-in outlasts a subscription ending, or one arriving from another phone.
  const isCheckingIn = hasBegun || (compass.data.isDue && canWrite);
  if (!isCheckingIn) return <LatestCheckIn compass={compass.data} />;

  const countProblem = describeCountProblem(compass.data.values.length);
  if (countProblem) {
    return (
      <CompassFrame>
        <EmptyState icon={CompassIcon} title="First, your values" message={countProblem} />
      </CompassFrame>
    );
  }
  return <CheckIn compass={compass.data} draft={draft} setDraft={setDraft} onSaved={leave} />;
}
