import { MAX_VALUES, MIN_VALUES, valueLabel } from '@self-care/domain/records/value';
import type { Database, Reader, Transaction } from '../../db/database';
import { listRecords } from '../../db/readRecords';
import { saveEdit, saveRecord } from '../../db/writeRecords';
import { MemberError, parseTyped } from '../../memberError';
import {
  findById,
  findByLabel,
  mergeRepeats,
  recordsOf,
  tidyLabel,
  type Value,
} from './values/mergeRepeats';

/** Active ones come first, so a value is active if any of its records is. */
export async function listValues(db: Reader): Promise<Value[]> {
  return mergeRepeats(await listRecords(db, 'compass_values', 'ORDER BY archived, position, id'));
}

export async function listActiveValues(db: Reader): Promise<Value[]> {
  return (await listValues(db)).filter(({ body }) => !body.archived);
}

export async function saveValues(
  tx: Transaction,
  labels: string[],
  newId: () => string,
): Promise<void> {
  for (const [position, label] of labels.entries()) {
    await saveRecord(tx, 'compass_values', newId(), { label, position, archived: false });
  }
}

/** A value that was archived comes back, with its history. */
export function addValue(db: Database, newId: string, typed: string): Promise<void> {
  return db.transaction(async (tx) => {
    const label = parseTyped(valueLabel, tidyLabel(typed));
    const active = await listActiveValues(tx);
    if (findByLabel(active, label)) throw new MemberError('That one is already on your Compass.');
    if (active.length >= MAX_VALUES) {
      throw new MemberError('The Compass holds seven values. Set one aside first.');
    }

    const archived = findByLabel(await listValues(tx), label);
    await saveRecord(tx, 'compass_values', archived?.id ?? newId, {
      label: archived?.body.label ?? label,
      position: Math.max(-1, ...active.map(({ body }) => body.position)) + 1,
      archived: false,
    });
  });
}

export function archiveValue(db: Database, id: string): Promise<void> {
  return db.transaction(async (tx) => {
    const active = await listActiveValues(tx);
    const value = findById(active, id);
    if (!value) return;
    if (active.length <= MIN_VALUES) {
      throw new MemberError('The Compass needs three values. Add another first.');
    }
    for (const record of recordsOf(value)) {
      await saveRecord(tx, 'compass_values', record.id, { ...record.body, archived: true });
    }
  });
}

export function rewordValue(db: Database, opened: Value, typed: string): Promise<void> {
  return db.transaction(async (tx) => {
    const label = parseTyped(valueLabel, tidyLabel(typed));
    const namesake = findByLabel(await listValues(tx), label);
    if (namesake && namesake.id !== opened.id) {
      throw new MemberError('You already have a value with those words.');
    }
    for (const record of recordsOf(opened)) {
      await saveEdit(tx, 'compass_values', record, { ...record.body, label });
    }
  });
}
