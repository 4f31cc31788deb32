import type { File } from 'expo-file-system';
import { removeIfThere } from '../files/disk';
import { readAdts, secondsOf } from './adts';
import { writeM4a } from './m4a';

export type Memo = {
  entryId: string;
  startedAt: Date;
  seconds: number;
  m4a: Uint8Array;
  /** Deletes the plain recording. Call it once the memo is stored, and not before. */
  discard(): Promise<void>;
};

/** After a kill, the name is all that tells whose recording this is and where it belongs. */
export function nameRecording(memberId: string, entryId: string): string {
  return [memberId, entryId, Date.now()].join('.');
}

/** Null for a recording that ended before its first sound. */
export async function readMemo(recording: File): Promise<Memo | null> {
  const discard = async () => removeIfThere(recording);
  const stream = recording.exists ? readAdts(await recording.bytes()) : null;
  if (!stream) {
    await discard();
    return null;
  }

  const [, entryId = '', startedAt] = recording.name.split('.');
  return {
    entryId,
    startedAt: new Date(Number(startedAt)),
    seconds: secondsOf(stream),
    // Android's player can neither seek in an ADTS stream nor tell its length.
    m4a: writeM4a(stream),
    discard,
  };
}
