import { posix } from 'node:path';
import { MemberError } from '../../app/src/memberError';
import { textOf } from './bytes';

const SOUND_SECONDS = 60;

/** `sounds` lists each one opened. A sound has `words`, `playback`, `isClosed` and `playTo`. */
export function fakePlayer({ files, appState }) {
  const sounds = [];

  function open(path, onChange) {
    const canPlay = () => files.contents.has(path) && posix.extname(path) !== '';

    function change(next) {
      sound.playback = { ...sound.playback, ...(canPlay() ? next : { state: 'failed' }) };
      if (!sound.isClosed) onChange(sound.playback);
    }
    const hasEnded = () => sound.playback.state === 'ended';

    const sound = {
      path,
      words: textOf(files.contents.get(path) ?? []),
      playback: { state: 'paused', position: 0, duration: 0 },
      isClosed: false,
      playTo(position) {
        const { duration } = sound.playback;
        change(position < duration ? { position } : { position: duration, state: 'ended' });
      },
      play: async () => change({ state: 'playing', ...(hasEnded() && { position: 0 }) }),
      pause: () => sound.playback.state === 'playing' && change({ state: 'paused' }),
      seekTo: async (position) => change({ position, ...(hasEnded() && { state: 'paused' }) }),
      close: () => void (sound.isClosed = true),
    };
    appState.onChange(sound.pause);
    sounds.push(sound);
    void Promise.resolve().then(() => change({ duration: SOUND_SECONDS }));
    return sound;
  }

  return { sounds, open };
}

/** A passage goes on until the test calls `finish`, unless `finishesAtOnce` is set. */
export function fakeSpeech({ appState }) {
  let resolveCurrent = null;

  function end(outcome) {
    resolveCurrent?.(outcome);
    resolveCurrent = null;
  }
  appState.onChange((state) => state === 'background' && end('stopped'));

  const speech = {
    said: [],
    hasVoice: true,
    finishesAtOnce: false,
    isSpeaking: () => resolveCurrent !== null,
    finish: () => end('done'),
    stop: () => end('stopped'),
    async say(passage) {
      end('stopped');
      if (!speech.hasVoice) throw new MemberError('This phone’s voice isn’t available right now.');
      speech.said.push(passage);
      return speech.finishesAtOnce ? 'done' : new Promise((resolve) => (resolveCurrent = resolve));
    },
  };
  return speech;
}
