import { CompassReminderScreen } from './CompassReminderScreen';
import { MoodReminderScreen } from './MoodReminderScreen';

export const reminderScreens = {
  CompassReminder: CompassReminderScreen,
  MoodReminder: MoodReminderScreen,
};
