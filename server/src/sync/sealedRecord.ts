import type { Member } from '../keys/memberKey.ts';
import { seal, unseal } from '../keys/seal.ts';

export type RecordKey = { collection: string; id: string };
export type SealedRecord = RecordKey & { sealed: Buffer };

/** Neither part can hold a slash, so no two of a member's records share a path. */
export function pathOf({ collection, id }: RecordKey): string {
  return `${collection}/${id}`;
}

function labelOf(member: Member, record: RecordKey): string {
  return `${member.id}/${pathOf(record)}`;
}

/** `json` is the whole record as it travels, so that a pull can send it on without parsing it. */
export function sealRecord(member: Member, record: RecordKey & { json: Buffer }): Buffer {
  return seal(member.key, labelOf(member, record), record.json);
}

/** Gives null if the row is not as it was sealed, or not where it was put. */
export function unsealRecord(member: Member, record: SealedRecord): string | null {
  try {
    return unseal(member.key, labelOf(member, record), record.sealed).toString();
  } catch {
    return null;
  }
}
