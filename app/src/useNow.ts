import { localDateOf } from '@self-care/domain/localTime';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { useServices } from './services';

/** The time, for what a screen shows. Stamp records with `clock.now()`, which is never behind. */
export function useNow(): Date {
  const { clock } = useServices();
  const [now, setNow] = useState(clock.now);
  useEffect(() => clock.onTick(() => setNow(clock.now())), [clock]);
  return now;
}

export function useToday(): string {
  const { clock } = useServices();
  return useSyncExternalStore(clock.onTick, () => localDateOf(clock.now()));
}
