import { useMutation } from '@tanstack/react-query';
import { readSettings } from '../../db/settings';
import type { ReminderPermission } from '../../device/reminders/reminders';
import { useMember } from '../../member';
import { useServices } from '../../services';
import { useLocalQuery } from '../../useLocalQuery';
import { scheduleReminders } from './schedule';

export function usePermission(): { permission: ReminderPermission | undefined; ask(): void } {
  const { reminders } = useServices();
  const { db } = useMember();
  const { data: permission, refetch } = useLocalQuery(['reminderPermission'], () =>
    reminders.checkPermission(),
  );

  const ask = useMutation({
    async mutationFn() {
      await reminders.askPermission();
      await refetch();
      await scheduleReminders(reminders, await readSettings(db));
    },
  });

  return { permission, ask: ask.mutate };
}
