import type { Setting, Settings } from '@self-care/domain/records/setting';
import { useMutation, type UseQueryResult } from '@tanstack/react-query';
import { readSettings, saveSetting } from './db/settings';
import { useMember } from './member';
import { useGateQuery } from './useLocalQuery';

export function useSettings(): UseQueryResult<Settings> {
  return useGateQuery(['settings'], readSettings);
}

export function useSaveSetting(): (setting: Setting) => void {
  const { db } = useMember();
  return useMutation({
    mutationFn: (setting: Setting) => db.transaction((tx) => saveSetting(tx, setting)),
  }).mutate;
}
