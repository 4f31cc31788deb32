import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { usePreferences } from '../../preferences';
import { useSettings } from '../../useSettings';

/** Copies theme and region out of the member's database, so that they hold while it is closed. */
export function useMirroredSettings(): void {
  const { status, changePreferences } = usePreferences();
  const { theme, regionCode } = useSettings().data ?? {};
  const { mutate: mirror } = useMutation({ mutationFn: changePreferences });

  useEffect(() => {
    if (status !== 'ready') return;
    if (theme) mirror({ theme });
    if (regionCode) mirror({ regionCode });
  }, [status, theme, regionCode, mirror]);
}
