import { LessonScreen } from './LessonScreen';

export const lessonScreens = { Lesson: LessonScreen };
