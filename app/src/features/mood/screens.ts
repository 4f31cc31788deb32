import { MoodLogSheet } from './MoodLogSheet';
import { MoodTimelineScreen } from './timeline/MoodTimelineScreen';

export const moodScreens = { MoodLog: MoodLogSheet, MoodTimeline: MoodTimelineScreen };
