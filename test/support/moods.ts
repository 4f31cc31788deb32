import { randomUUID } from 'node:crypto';

export function moodAt(moment, mood, more = {}) {
  const [localDate, localTime = null] = moment.split(' ');
  const loggedAt = `${localDate}T${localTime ?? '00:00'}:00.000Z`;
  return { loggedAt, localDate, localTime, mood, energy: null, tags: [], note: '', ...more };
}

export function moodNoted(note) {
  return moodAt('2027-01-08 08:00', 3, { note });
}

export function withMoods(moods) {
  return async (phone) => {
    for (const mood of moods) await phone.save('mood_entries', randomUUID(), mood);
  };
}

/** Six mornings at 2 and six evenings at 4, in the week before the test clock's start. */
export const hardMornings = [1, 2, 3, 4, 5, 6].flatMap((day) => [
  moodAt(`2027-01-0${day} 08:00`, 2),
  moodAt(`2027-01-0${day} 19:00`, 4),
]);
