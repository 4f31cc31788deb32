import type { PhoneValue, ReadingPlace } from '@self-care/domain/export/phoneOnly';
import type { Reader } from '../../../db/database';
import type { PlannedPlace, PlannedValue } from './plan';

/** Null where there is nothing to save. A draft that is here is only ever added to. */
function planValue(inFile: PhoneValue, heldJson: string | undefined): PlannedValue | null {
  if (heldJson === undefined) return { ...inFile, offer: null };
  if (inFile.name === 'prefersOwnPace') return null;

  const draft = JSON.parse(heldJson) as string | null;
  if (!draft) return { ...inFile, offer: 'bringBack' };
  if (draft.includes(inFile.value)) return null;
  return { name: inFile.name, value: `${draft}\n\n${inFile.value}`, offer: 'addToDraft' };
}

export async function planValues(db: Reader, values: PhoneValue[]): Promise<PlannedValue[]> {
  const rows = await db.all<{ name: string; value: string }>('SELECT name, value FROM phone_state');
  const held = new Map(rows.map(({ name, value }) => [name, value]));
  return values.flatMap((value) => planValue(value, held.get(value.name)) ?? []);
}

export async function planPlaces(db: Reader, places: ReadingPlace[]): Promise<PlannedPlace[]> {
  const rows = await db.all<{ id: string }>('SELECT lesson_id AS id FROM reading_places');
  const held = new Set(rows.map(({ id }) => id));
  return places.flatMap((place) => (held.has(place.lessonId) ? [] : { ...place, offer: null }));
}
