import { useEffect } from 'react';
import { useServices } from '../../services';
import { showFailure } from '../../ui/toast';
import { useSettings } from '../../useSettings';
import { scheduleReminders } from './schedule';

/** Keeps the system's schedule in step with the member's settings, and empty while signed out. */
export function useReminderSchedule(isSignedOut: boolean): void {
  const { appState, reminders } = useServices();
  const settings = useSettings().data;
  const { moodReminderTimes, compassReminder } = settings ?? {};
  // A database that is slow to open, or will not, is no reason to cancel anything.
  const isKnown = isSignedOut || settings !== undefined;

  useEffect(() => {
    if (!isKnown) return;

    function schedule(): void {
      scheduleReminders(reminders, { moodReminderTimes, compassReminder }).catch(() =>
        showFailure('Reminders couldn’t be updated. The app will try again when you next open it.'),
      );
    }
    schedule();
    return appState.onChange((state) => state === 'active' && schedule());
  }, [appState, reminders, isKnown, moodReminderTimes, compassReminder]);
}
