import type { UseQueryResult } from '@tanstack/react-query';
import { useServices } from '../../services';
import { useLocalQuery } from '../../useLocalQuery';
import { useToday } from '../../useNow';
import { type Compass, readCompass } from './readCompass';

/** Reads again at midnight, without blanking a check-in that is under way. */
export function useCompass(): UseQueryResult<Compass> {
  const { clock } = useServices();
  return useLocalQuery(['compass', useToday()], (db) => readCompass(db, clock.now()), {
    keepsPrevious: true,
  });
}
