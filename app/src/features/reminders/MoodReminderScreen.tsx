import type { StaticScreenProps } from '@react-navigation/native';
import { useMember } from '../../member';
import { ReminderEditor } from './ReminderEditor';
import { changeMoodReminder } from './reminderStorage';

/** With no `localTime`, it adds a reminder. */
export function MoodReminderScreen({ route }: StaticScreenProps<{ localTime?: string }>) {
  const { db } = useMember();
  const from = route.params.localTime;

  return (
    <ReminderEditor
      title="Mood reminder"
      hint="A daily nudge to notice how you are. Pick a time, or type your own."
      firstTime={from ?? '09:00'}
      save={(to) => changeMoodReminder(db, { from, to })}
      remove={from ? () => changeMoodReminder(db, { from }) : undefined}
    />
  );
}
