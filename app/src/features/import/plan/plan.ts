import type { PlainRecord } from '@self-care/domain/export/format';
import type { PhoneValue, ReadingPlace } from '@self-care/domain/export/phoneOnly';
import type { ArrivingEntry } from '@self-care/domain/import/arrivals';
import type { Problem } from '@self-care/domain/import/imported';
import type { Setting } from '@self-care/domain/records/setting';
import type { Found } from './findRecords';

/**
 * What could undo something that the member did, and so happens only if they ask for it. A
 * setting's name is the offer to take the file's value in place of the one chosen here.
 */
export type Offer = 'bringBack' | 'addMedia' | 'addToDraft' | 'agreeToGuide' | Setting['name'];

type Offered = { offer: Offer | null };

export type PlannedRecord = PlainRecord & Offered & { found: Found };
export type PlannedEntry = ArrivingEntry & Offered;
export type PlannedValue = PhoneValue & Offered;
export type PlannedPlace = ReadingPlace & Offered;

export type Additions = {
  records: PlannedRecord[];
  entries: PlannedEntry[];
  values: PlannedValue[];
  places: PlannedPlace[];
};

/** What an import would save. `heldCount` is how much of the file is here already. */
export type Plan = Additions & { heldCount: number; problems: Problem[] };

export function countOffered({ records, entries, values, places }: Plan, offer: Offer): number {
  const everything = [...records, ...entries, ...values, ...places];
  return everything.filter((planned) => planned.offer === offer).length;
}

export function additionsOf(plan: Plan, accepted: Offer[]): Additions {
  const isWanted = ({ offer }: Offered) => offer === null || accepted.includes(offer);
  return {
    records: plan.records.filter(isWanted),
    entries: plan.entries.filter(isWanted),
    values: plan.values.filter(isWanted),
    places: plan.places.filter(isWanted),
  };
}
