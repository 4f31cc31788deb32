import { useMutation } from '@tanstack/react-query';
import { saveSetting } from '../../../db/settings';
import { useOptionalMember } from '../../../member';
import { usePreferences } from '../../../preferences';
import { useServices } from '../../../services';
import { findRegion, type Region } from './regions';

/** The member's choice, or else the phone's own region. Null where the table has no numbers. */
export function useRegion(): Region | null {
  const { locale } = useServices();
  const { preferences } = usePreferences();
  return findRegion(preferences.regionCode ?? locale.regionCode);
}

export function useChooseRegion(): (regionCode: string) => void {
  const { changePreferences } = usePreferences();
  const member = useOptionalMember();

  return useMutation({
    async mutationFn(regionCode: string) {
      await changePreferences({ regionCode });
      await member?.db.transaction((tx) =>
        saveSetting(tx, { name: 'regionCode', value: regionCode }),
      );
    },
  }).mutate;
}
