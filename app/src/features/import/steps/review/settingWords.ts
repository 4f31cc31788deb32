import type { Setting } from '@self-care/domain/records/setting';
import { formatTime } from '../../../../clockTime';
import { listInWords } from '../../../../ui/inWords';
import { findRegion } from '../../../crisis/lines/regions';
import { nameOfWeekday } from '../../../reminders/weekdays';

const THEME_NAMES = { light: 'Light', dark: 'Dark', auto: 'Automatic' };

type Words = { question: string; answer: string };

function capitalised(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** A setting as the answer to a question. Null for one that the member is never asked to choose. */
export function wordsFor({ name, value }: Setting, uses24HourClock: boolean): Words | null {
  const at = (localTime: string) => formatTime(localTime, uses24HourClock);

  switch (name) {
    case 'regionCode':
      return {
        question: 'Which country’s help lines?',
        answer: findRegion(value)?.name ?? 'Somewhere else',
      };
    case 'concerns':
      return {
        question: 'What’s weighing on you now?',
        answer: capitalised(listInWords(value)) || 'Nothing in particular',
      };
    case 'theme':
      return { question: 'Which theme?', answer: THEME_NAMES[value] };
    case 'memoryPaused':
      return { question: 'Should the guide remember?', answer: value ? 'No, pause memory' : 'Yes' };
    case 'guideConsent':
      return {
        question: 'Keep using the guide?',
        answer: value ? 'Yes' : 'No, withdraw my agreement',
      };
    case 'moodReminderTimes':
      return { question: 'Which mood reminders?', answer: listInWords(value.map(at)) || 'None' };
    case 'compassReminder':
      return {
        question: 'Which Compass reminder?',
        answer: value ? `${nameOfWeekday(value.isoWeekday)}s at ${at(value.localTime)}` : 'None',
      };
    case 'idSecret':
    case 'onboardedAt':
    case 'disclaimer':
    case 'healthDataConsent':
      return null;
  }
}
