import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { readSettings } from '../../db/settings';
import type { ReminderPermission } from '../../device/reminders/reminders';
import { useMember } from '../../member';
import { useServices } from '../../services';
import { useLocalQuery } from '../../useLocalQuery';
import { scheduleReminders } from './schedule';

export function usePermission(): { permission: ReminderPermission | undefined; ask(): void } {
  const { appState, reminders } = useServices();
  const { db } = useMember();
  const { data: permission, refetch } = useLocalQuery(['reminderPermission'], () =>
    reminders.checkPermission(),
  );

  // It changes in the phone's own settings, where no commit marks it stale.
  useEffect(() => {
    void refetch();
    return appState.onChange((state) => state === 'active' && refetch());
  }, [appState, refetch]);

  const ask = useMutation({
    async mutationFn() {
      await reminders.askPermission();
      await refetch();
      await scheduleReminders(reminders, await readSettings(db));
    },
  });

  return { permission, ask: ask.mutate };
}
