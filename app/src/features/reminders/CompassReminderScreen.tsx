import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { useMember } from '../../member';
import { ReminderEditor } from './ReminderEditor';
import { type CompassReminder, saveCompassReminder } from './reminderStorage';
import { WeekdayPicker } from './WeekdayPicker';

const SUNDAY_EVENING: CompassReminder = { isoWeekday: 7, localTime: '18:00' };

export function CompassReminderScreen({
  route,
}: StaticScreenProps<{ reminder: CompassReminder | null }>) {
  const { db } = useMember();
  const { reminder } = route.params;
  const first = reminder ?? SUNDAY_EVENING;
  const [isoWeekday, setIsoWeekday] = useState(first.isoWeekday);

  return (
    <ReminderEditor
      title="Compass reminder"
      hint="Once a week, to look at how close life felt to what you value."
      firstTime={first.localTime}
      hasOtherChanges={isoWeekday !== first.isoWeekday}
      save={(localTime) => saveCompassReminder(db, { isoWeekday, localTime })}
      remove={reminder ? () => saveCompassReminder(db, null) : undefined}
    >
      <WeekdayPicker chosen={isoWeekday} onChoose={setIsoWeekday} />
    </ReminderEditor>
  );
}
