import type { Stored } from '../../../db/readRecords';

export type StoredValue = Stored<'compass_values'>;

/** Two phones can each add "Family". To the member that is one value, with one history. */
export type Value = StoredValue & { repeats: StoredValue[] };

export function tidyLabel(label: string): string {
  return label.normalize().trim().replace(/\s+/g, ' ');
}

export function findByLabel(values: Value[], label: string): Value | undefined {
  const wanted = tidyLabel(label).toLowerCase();
  return values.find(({ body }) => tidyLabel(body.label).toLowerCase() === wanted);
}

export function recordsOf(value: Value): StoredValue[] {
  return [value, ...value.repeats];
}

/** Finds a value by the id of any of its records. */
export function findById(values: Value[], id: string): Value | undefined {
  return values.find((value) => recordsOf(value).some((record) => record.id === id));
}

/** The first record with a label stands for the rest. */
export function mergeRepeats(records: StoredValue[]): Value[] {
  const values: Value[] = [];
  for (const record of records) {
    const first = findByLabel(values, record.body.label);
    if (first) first.repeats.push(record);
    else values.push({ ...record, repeats: [] });
  }
  return values;
}
