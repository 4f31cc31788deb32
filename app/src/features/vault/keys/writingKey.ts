import type { Reader } from '../../../db/database';
import { MemberError } from '../../../memberError';
import type { Vault } from '../vault';
import { addNewKey, readKeys, type VaultKey } from './keyring';
import { type KeyStatus, readKeyStatus } from './keyStatus';

export type Obstacle = 'phrase' | 'firstSync';

const REFUSALS: Record<Obstacle, string> = {
  phrase: 'Enter your recovery phrase in the Vault first, so that this can be saved there.',
  firstSync: 'Your Vault is still on its way to this phone. Connect, then try again.',
};

/** What has to happen before this phone can write to the Vault, if anything. */
export function obstacleOf({ needs, writingKeyId }: KeyStatus): Obstacle | null {
  if (writingKeyId !== null) return null;
  return needs === 'phrase' || needs === 'firstSync' ? needs : null;
}

/** Null only for a member who has never had a key. */
async function findWritingKey(vault: Vault, db: Reader): Promise<VaultKey | null> {
  const status = await readKeyStatus(vault, db);
  const obstacle = obstacleOf(status);
  if (obstacle) throw new MemberError(REFUSALS[obstacle]);
  return (await readKeys(vault)).find(({ id }) => id === status.writingKeyId) ?? null;
}

/** Makes a member's very first key. It refuses to make one in place of a key that is missing. */
export async function requireWritingKey(vault: Vault): Promise<VaultKey> {
  const key = await findWritingKey(vault, vault.db);
  if (key) return key;
  return vault.db.transaction(
    async (tx) => (await findWritingKey(vault, tx)) ?? addNewKey(vault),
    'background',
  );
}
