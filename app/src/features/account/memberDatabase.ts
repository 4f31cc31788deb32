import { bytesToHex } from '@noble/hashes/utils.js';
import type { Database } from '../../db/database';
import { openMigrated } from '../../db/migrate';
import type { Services } from '../../services';

type Phone = Pick<Services, 'databaseFiles' | 'secureStore' | 'random'>;

function fileNameOf(userId: string): string {
  return `member-${userId}.db`;
}

function keyNameOf(userId: string): string {
  return `database-key.${userId}`;
}

function setAsideNameOf(userId: string, index: number): string {
  return `set-aside-${index}-${fileNameOf(userId)}`;
}

/** The copies are numbered from nought, with no gaps. */
async function countSetAside({ databaseFiles }: Phone, userId: string): Promise<number> {
  let count = 0;
  while (await databaseFiles.exists(setAsideNameOf(userId, count))) count++;
  return count;
}

async function findOrCreateKey(phone: Phone, userId: string): Promise<string> {
  const storedKey = await phone.secureStore.read(keyNameOf(userId));
  if (storedKey !== null) return storedKey;

  // A restored backup brings the file without its key. The records come back through sync.
  if (await hasMemberDatabase(phone, userId)) {
    const index = await countSetAside(phone, userId);
    await phone.databaseFiles.rename(fileNameOf(userId), setAsideNameOf(userId, index));
  }
  const key = bytesToHex(phone.random.bytes(32));
  await phone.secureStore.write(keyNameOf(userId), key);
  return key;
}

export function hasMemberDatabase(
  { databaseFiles }: Pick<Phone, 'databaseFiles'>,
  userId: string,
): Promise<boolean> {
  return databaseFiles.exists(fileNameOf(userId));
}

export async function openMemberDatabase(phone: Phone, userId: string): Promise<Database> {
  const key = await findOrCreateKey(phone, userId);
  return openMigrated(await phone.databaseFiles.open(fileNameOf(userId), key));
}

/** Close the database first. It is safe to run again, after a kill or after finishing. */
export async function eraseMemberDatabase(phone: Phone, userId: string): Promise<void> {
  await phone.secureStore.remove(keyNameOf(userId));
  if (await hasMemberDatabase(phone, userId)) await phone.databaseFiles.remove(fileNameOf(userId));

  // Last to first, so that a kill leaves no gap in the numbers.
  const count = await countSetAside(phone, userId);
  for (let index = count - 1; index >= 0; index--) {
    await phone.databaseFiles.remove(setAsideNameOf(userId, index));
  }
}
