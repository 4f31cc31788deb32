import { utf8ToBytes } from '@noble/hashes/utils.js';
import type { BodyOf } from '@self-care/domain/records/collections';
import {
  type EntryContent,
  entryContent,
  mediaPathsOf,
} from '@self-care/domain/vault/entryContent';
import type { Stored } from '../../../db/readRecords';
import type { Opened } from '../../../db/writeRecords';
import { openFromRecord, sealForRecord, type Unreadable } from '../keys/envelope';
import type { VaultKey } from '../keys/keyring';
import type { Vault } from '../vault';

type SealedBody = BodyOf<'vault_entries'>;

/** What is known of an entry without its key. */
type Outside = Omit<Stored<'vault_entries'>, 'body'> & Omit<SealedBody, 'envelope'>;

export type ReadableEntry = Outside & { content: EntryContent; unreadable?: never };
export type Entry = ReadableEntry | (Outside & { content?: never; unreadable: Unreadable });

/** Where a save goes: the entry as its editor last saw it. */
export type EntrySlot = Opened & Pick<SealedBody, 'originalId' | 'createdAt'>;

export async function sealEntry(
  vault: Vault,
  key: VaultKey,
  { originalId, createdAt }: EntrySlot,
  content: EntryContent,
): Promise<SealedBody> {
  // Nobody else can check what goes into an envelope, and a bad one would never open again.
  const plain = utf8ToBytes(JSON.stringify(entryContent.parse(content)));
  const envelope = await sealForRecord(vault, key, originalId, plain);
  return { originalId, createdAt, envelope, mediaPaths: mediaPathsOf(content) };
}

export async function openEntry(
  vault: Vault,
  { body, ...record }: Stored<'vault_entries'>,
): Promise<Entry> {
  const { envelope, ...unsealed } = body;
  const outside = { ...record, ...unsealed };

  const plain = await openFromRecord(vault, body.originalId, envelope);
  if (typeof plain === 'string') return { ...outside, unreadable: plain };

  const { data: content } = entryContent.safeParse(JSON.parse(new TextDecoder().decode(plain)));
  return content ? { ...outside, content } : { ...outside, unreadable: 'newerApp' };
}
