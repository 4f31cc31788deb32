import { bytesToHex } from '@noble/hashes/utils.js';
import type { Database } from '../../db/database';
import { openMigrated } from '../../db/migrate';
import type { Services } from '../../services';

type Phone = Pick<Services, 'databaseFiles' | 'secureStore' | 'random'>;

function fileNameOf(userId: string): string {
  return `member-${userId}.db`;
}

async function findOrCreateKey(phone: Phone, userId: string): Promise<string> {
  const keyName = `database-key.${userId}`;
  const storedKey = await phone.secureStore.read(keyName);
  if (storedKey !== null) return storedKey;

  // A restored backup brings the file without its key. The records come back through sync.
  if (await hasMemberDatabase(phone, userId)) {
    await phone.databaseFiles.rename(
      fileNameOf(userId),
      `set-aside-${fileNameOf(userId)}-${phone.random.id()}`,
    );
  }
  const key = bytesToHex(phone.random.bytes(32));
  await phone.secureStore.write(keyName, key);
  return key;
}

export function hasMemberDatabase(phone: Phone, userId: string): Promise<boolean> {
  return phone.databaseFiles.exists(fileNameOf(userId));
}

export async function openMemberDatabase(phone: Phone, userId: string): Promise<Database> {
  const key = await findOrCreateKey(phone, userId);
  return openMigrated(await phone.databaseFiles.open(fileNameOf(userId), key));
}
