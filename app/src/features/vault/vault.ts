import type { OpenedMember } from '../../member';
import type { Services } from '../../services';

type Phone = Pick<Services, 'cipher' | 'clock' | 'files' | 'random' | 'secureStore'>;

/** One member's Vault on this phone. Every function that reads or writes it takes this. */
export type Vault = Phone & Pick<OpenedMember, 'db' | 'api'> & { memberId: string };

export function vaultOf(
  { cipher, clock, files, random, secureStore }: Phone,
  { id, db, api }: OpenedMember,
): Vault {
  return { cipher, clock, files, random, secureStore, db, api, memberId: id };
}
