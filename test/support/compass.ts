import { saveCheckIn } from '../../app/src/features/compass/snapshotStorage';
import { listActiveValues } from '../../app/src/features/compass/valueStorage';
import { openDatabase } from './openDatabase';

export async function storeValues(phone, labels, idPrefix = 'value') {
  for (const [position, label] of labels.entries()) {
    await phone.save('compass_values', `${idPrefix}-${position}`, {
      label,
      position,
      archived: false,
    });
  }
}

export async function phoneWithValues(labels = ['Kindness', 'Family', 'Rest']) {
  const phone = await openDatabase();
  await storeValues(phone, labels);
  return phone;
}

/** Puts the active values on these rings, in order. */
export async function checkInAt({ db }, moment, rings = [], note = '') {
  const placed = (await listActiveValues(db)).map(({ id, body }, index) => ({
    valueId: id,
    label: body.label,
    ring: rings[index] ?? 3,
  }));
  return saveCheckIn(db, placed, note, new Date(moment));
}
