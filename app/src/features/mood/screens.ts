import { MoodLogSheet } from './MoodLogSheet';
import { MoodTimelineScreen } from './timeline/MoodTimelineScreen';
import { MoodDayScreen } from './year/MoodDayScreen';
import { MoodMonthsScreen } from './year/MoodMonthsScreen';

export const moodScreens = {
  MoodDay: MoodDayScreen,
  MoodLog: MoodLogSheet,
  MoodMonths: MoodMonthsScreen,
  MoodTimeline: MoodTimelineScreen,
};
