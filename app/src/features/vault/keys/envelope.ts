import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { base64 } from '@scure/base';
import type { Vault } from '../vault';
import { readKeys, type VaultKey } from './keyring';

// An envelope is a header, "v1.<key id>.", then the nonce, the ciphertext and the tag: as they are
// in a file, and in base64 in a record. Its `owner` is an entry's original id or a file's path.

const FORMAT = 'v1';
const HEADER = /^(v\d)\.([0-9a-f]{32})\.$/;
const HEADER_LENGTH = 36;

export type Unreadable = 'keyMissing' | 'damaged' | 'newerApp';

function headerOf(key: VaultKey): string {
  return `${FORMAT}.${key.id}.`;
}

/** With this, an envelope opens only for the member and the entry or file that it was made for. */
function associatedDataOf({ memberId }: Vault, key: VaultKey, owner: string): Uint8Array {
  return utf8ToBytes(JSON.stringify([FORMAT, key.id, memberId, owner]));
}

function seal(vault: Vault, key: VaultKey, owner: string, plain: Uint8Array): Promise<Uint8Array> {
  return vault.cipher.seal(key.bytes, plain, associatedDataOf(vault, key, owner));
}

async function open(
  vault: Vault,
  owner: string,
  header: string,
  sealed: Uint8Array | null,
): Promise<Uint8Array | Unreadable> {
  const [, format, keyId] = HEADER.exec(header) ?? [];
  if (!format) return 'damaged';
  if (format !== FORMAT) return 'newerApp';
  if (!sealed) return 'damaged';

  const key = (await readKeys(vault)).find(({ id }) => id === keyId);
  if (!key) return 'keyMissing';
  const plain = await vault.cipher.open(key.bytes, sealed, associatedDataOf(vault, key, owner));
  return plain ?? 'damaged';
}

function decodeBase64(text: string): Uint8Array | null {
  try {
    return base64.decode(text);
  } catch {
    return null;
  }
}

export async function sealForRecord(
  vault: Vault,
  key: VaultKey,
  owner: string,
  plain: Uint8Array,
): Promise<string> {
  return headerOf(key) + base64.encode(await seal(vault, key, owner, plain));
}

export async function sealForFile(
  vault: Vault,
  key: VaultKey,
  owner: string,
  plain: Uint8Array,
): Promise<Uint8Array> {
  return concatBytes(utf8ToBytes(headerOf(key)), await seal(vault, key, owner, plain));
}

export function openFromRecord(
  vault: Vault,
  owner: string,
  envelope: string,
): Promise<Uint8Array | Unreadable> {
  const header = envelope.slice(0, HEADER_LENGTH);
  return open(vault, owner, header, decodeBase64(envelope.slice(HEADER_LENGTH)));
}

export function openFromFile(
  vault: Vault,
  owner: string,
  envelope: Uint8Array,
): Promise<Uint8Array | Unreadable> {
  const header = String.fromCharCode(...envelope.subarray(0, HEADER_LENGTH));
  return open(vault, owner, header, envelope.slice(HEADER_LENGTH));
}
