import type { PlainRecord } from '@self-care/domain/export/format';
import type { ArrivingEntry } from '@self-care/domain/import/arrivals';
import type { Problem } from '@self-care/domain/import/imported';
import type { Found } from './findRecords';

/** What could undo something that the member did, and so happens only if they ask for it. */
export type Offer = 'bringBack' | 'addMedia';

type Offered = { offer: Offer | null };

export type PlannedRecord = PlainRecord & Offered & { found: Found };
export type PlannedEntry = ArrivingEntry & Offered;

export type Additions = { records: PlannedRecord[]; entries: PlannedEntry[] };

/** What an import would save. `heldCount` is how much of the file is here already. */
export type Plan = Additions & { heldCount: number; problems: Problem[] };

export function countOffered({ records, entries }: Plan, offer: Offer): number {
  return [...records, ...entries].filter((planned) => planned.offer === offer).length;
}

export function additionsOf({ records, entries }: Plan, accepted: Offer[]): Additions {
  const isWanted = ({ offer }: Offered) => offer === null || accepted.includes(offer);
  return { records: records.filter(isWanted), entries: entries.filter(isWanted) };
}
