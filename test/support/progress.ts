import { randomUUID } from 'node:crypto';
import { shiftDay } from '../../app/src/dates';
import { logCompletion } from '../../app/src/features/moments/momentStorage';
import { moodAt, withMoods } from './moods';

export function finishLessonOn(phone, localDate, title) {
  const completed = { completedAt: `${localDate}T12:00:00.000Z`, localDate };
  const lesson = { moduleId: 'a-module', lessonId: randomUUID(), title, framework: 'CBT' };
  return phone.save('lesson_progress', randomUUID(), { ...lesson, completed });
}

export function practiseOn({ db }, localDate, momentId) {
  return logCompletion(db, randomUUID(), momentId, new Date(`${localDate}T12:00`));
}

export function logMoodsDaily(phone, firstDay, dayCount, mood = 3) {
  const days = Array.from({ length: dayCount }, (_, index) => shiftDay(firstDay, index));
  return withMoods(days.map((day) => moodAt(day, mood)))(phone);
}
