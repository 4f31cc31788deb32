import { isRefusal, RefusedError, UnreachableError } from '../../../api/apiErrors';
import { isOutOfSpace } from '../../../memberError';
import { placeOf } from '../../vault/media/heldFiles';
import { readMedia } from '../../vault/media/readMedia';
import type { Vault } from '../../vault/vault';
import type { Obstacle } from './obstacles';

/** Past this the connection is taken to be gone, or each of a thousand files would wait for it. */
const MOST_FAILURES_IN_A_ROW = 4;
const TRIES_PER_FILE = 2;
const RATE_LIMIT_PAUSE_MS = 1000;

/** A file that has been looked for. `size` is what it will take in the zip, or a little more. */
export type SoughtFile = { size: number; read(): Promise<Uint8Array | Obstacle> };

/** Returns a function that fetches a file if this phone lacks it, without keeping it in memory. */
export function createMediaSource(
  vault: Vault,
  signal: AbortSignal,
): (path: string) => Promise<SoughtFile> {
  let failuresInARow = 0;

  async function readWhenAllowed(path: string): Promise<Uint8Array | Obstacle> {
    signal.throwIfAborted();
    try {
      return await readMedia(vault, path);
    } catch (error) {
      if (isOutOfSpace(error)) throw error;
      if (!(error instanceof UnreachableError || error instanceof RefusedError))
        return 'readFailed';
      if (!isRefusal(error, 'tooManyRequests')) return 'unreachable';
    }
    // A new phone on a quick connection asks for more files in a minute than the server allows.
    await new Promise((resolve) => setTimeout(resolve, RATE_LIMIT_PAUSE_MS));
    return readWhenAllowed(path);
  }

  async function fetchFile(path: string): Promise<Uint8Array | Obstacle> {
    for (let tries = 0; tries < TRIES_PER_FILE; tries += 1) {
      if (failuresInARow >= MOST_FAILURES_IN_A_ROW) break;
      const fetched = await readWhenAllowed(path);
      failuresInARow = fetched === 'unreachable' ? failuresInARow + 1 : 0;
      if (fetched !== 'unreachable') return fetched;
    }
    return 'unreachable';
  }

  async function measure(path: string): Promise<number | Obstacle> {
    const heldSize = await vault.files.sizeOf(placeOf(vault.files, path));
    if (heldSize !== null) return heldSize;
    const fetched = await fetchFile(path);
    return typeof fetched === 'string' ? fetched : fetched.length;
  }

  return async (path) => {
    const size = await measure(path);
    if (typeof size === 'string') return { size: 0, read: async () => size };
    return { size, read: () => readWhenAllowed(path) };
  };
}
