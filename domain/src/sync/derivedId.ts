import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import type { Version } from './version.ts';

/** An id that every device works out alike from the same parts. */
export function derivedId(...parts: unknown[]): string {
  return bytesToHex(sha256(utf8ToBytes(JSON.stringify(parts))).slice(0, 16));
}

export function conflictCopyId(id: string, version: Version): string {
  const devices = Object.keys(version).sort();
  return derivedId(
    id,
    devices.map((device) => [device, version[device]]),
  );
}
