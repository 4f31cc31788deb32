/** `scheduled` is the system's schedule. A member who is asked says yes. */
export function fakeReminders() {
  let listener = null;
  let missedTap = null;

  const reminders = {
    permission: 'canAsk',
    scheduled: [],
    /** Tap before launching, for a cold start. */
    tap(opens) {
      missedTap = listener ? null : opens;
      listener?.(opens);
    },

    checkPermission: async () => reminders.permission,
    async askPermission() {
      if (reminders.permission === 'canAsk') reminders.permission = 'granted';
      return reminders.permission;
    },
    replaceAll: async (next) => void (reminders.scheduled = [...next]),
    list: async () => [...reminders.scheduled],
    onTap(next) {
      listener = next;
      if (missedTap) reminders.tap(missedTap);
      return () => (listener = null);
    },
  };
  return reminders;
}
