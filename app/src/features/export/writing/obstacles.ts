import type { Unreadable } from '../../vault/keys/envelope';

export type Obstacle = Unreadable | 'missing' | 'unreachable' | 'readFailed';

/** Why an entry or one of its files is not in the export. */
export const OBSTACLES: Record<Obstacle, string> = {
  unreachable: 'It isn’t on this phone yet, and couldn’t be fetched. Connect, then export again.',
  keyMissing: 'It is locked. Enter its recovery phrase in the Vault, then export again.',
  newerApp: 'It was saved with a newer app. Update this one, then export again.',
  readFailed: 'This phone couldn’t read it just now. Try exporting again.',
  damaged: 'It is damaged, so it won’t open.',
  missing: 'It isn’t on this phone or on our server.',
};
