import type { CheckInAnswers, Tier } from '@self-care/domain/records/crisisCheck';

export function tierOf({ safe, thoughts }: CheckInAnswers, followsHighRisk: boolean): Tier {
  if (safe === 'no' || thoughts === 'withPlan') return 3;
  if (thoughts === 'withoutPlan' || thoughts === 'ratherNotSay') return 2;
  if (safe === 'notSure' || followsHighRisk) return 1;
  return 0;
}
