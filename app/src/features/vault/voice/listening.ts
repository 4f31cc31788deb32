import type { Playback, Player, Sound } from '../../../device/audio/player';
import { writePlainCopy } from '../media/plainCopy';
import type { Vault } from '../vault';

export type Listening = {
  /** Decrypts the recording first, unless it is open already. */
  play(): Promise<void>;
  pause(): void;
  seekTo(seconds: number): void;
  /** Stops the sound and removes its plain file. The next `play` carries on from the same place. */
  close(): void;
};

export const NOT_STARTED: Playback = { state: 'paused', position: 0, duration: 0 };

export function createListening(
  vault: Vault,
  player: Player,
  path: string,
  onChange: (playback: Playback) => void,
): Listening {
  let open: { sound: Sound; place: string } | null = null;
  let playback = NOT_STARTED;
  let timesClosed = 0;

  function change(changes: Partial<Playback>): void {
    playback = { ...playback, ...changes };
    onChange(playback);
  }

  async function openAndPlay(): Promise<void> {
    const closedBefore = timesClosed;
    const place = await writePlainCopy(vault, path, 'm4a');
    // A slow download must not start talking after the member has left.
    if (timesClosed !== closedBefore) return vault.files.remove(place);

    const startAt = playback.state === 'ended' ? 0 : playback.position;
    open = { sound: player.open(place, change), place };
    if (startAt > 0) await open.sound.seekTo(startAt);
    await open?.sound.play();
  }

  function close(): void {
    timesClosed += 1;
    if (!open) return;
    open.sound.close();
    // If this fails, the sweep at the next launch removes it.
    vault.files.remove(open.place).catch(() => undefined);
    open = null;
    if (playback.state !== 'ended') change({ state: 'paused' });
  }

  return {
    play() {
      if (playback.state === 'failed') close();
      return open ? open.sound.play() : openAndPlay();
    },
    pause: () => open?.sound.pause(),
    seekTo(position) {
      change(playback.state === 'ended' ? { position, state: 'paused' } : { position });
      void open?.sound.seekTo(position);
    },
    close,
  };
}
