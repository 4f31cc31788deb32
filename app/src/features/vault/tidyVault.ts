import type { OpenedMember } from '../../member';
import type { Services } from '../../services';
import { removeAllUnnamed } from './media/heldFiles';
import { keepMemo, keepPhotos } from './media/keepMedia';
import { type Vault, vaultOf } from './vault';

/** Keeps what a kill or a full disk left unencrypted. One that still cannot be kept stays put. */
export async function rescueRecordings(
  vault: Vault,
  recorder: Services['recorder'],
): Promise<void> {
  const memos = await recorder.findInterrupted(vault.memberId);
  await Promise.all(memos.map((memo) => keepMemo(vault, memo)));
}

async function rescuePhotosThenSweep(vault: Vault, photos: Services['photos']): Promise<void> {
  try {
    const interrupted = await photos.findInterrupted();
    if (interrupted.length > 0) await keepPhotos(vault, null, interrupted);
  } finally {
    await vault.files.clearCache(vault.memberId);
  }
}

/**
 * Runs as a member's records open, while no file is in use, and decrypts nothing. A step that
 * fails holds up no other, and the next launch tries it again.
 */
export async function tidyVault(services: Services, member: OpenedMember): Promise<void> {
  const vault = vaultOf(services, member);
  await Promise.allSettled([
    removeAllUnnamed(vault),
    rescueRecordings(vault, services.recorder),
    rescuePhotosThenSweep(vault, services.photos),
  ]);
}
