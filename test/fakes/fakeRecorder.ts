import { randomUUID } from 'node:crypto';
import { bytesOf } from './bytes';
import { recordingsFolderOf } from './fakeFiles';

const MAX_SECONDS = 600;

/** A recording is the words that a test speaks, in a plain file until it is discarded. */
export function fakeRecorder({ files, clock, appState }) {
  const takes = [];
  let live = null;

  function memoOf({ path, entryId, startedAt, seconds }) {
    const m4a = files.contents.get(path);
    return m4a ? { entryId, startedAt, seconds, m4a, discard: () => files.remove(path) } : null;
  }

  function end() {
    live?.finish(memoOf(live));
    live = null;
  }
  appState.onChange((state) => state === 'background' && end());

  const recorder = {
    isAllowed: true,
    isRecording: () => live !== null,
    speak(words, seconds = 5) {
      files.contents.set(live.path, bytesOf(files.contents.get(live.path) ?? [], words));
      live.seconds = Math.min(MAX_SECONDS, live.seconds + seconds);
      live.onProgress({ seconds: live.seconds, level: 0.6 });
      if (live.seconds === MAX_SECONDS) end();
    },
    takeCall: end,
    /** The app dies while recording: nothing finishes, and the file stays. Relaunch next. */
    kill: () => (live = null),

    async start(memberId, entryId, onProgress) {
      if (!recorder.isAllowed) return 'denied';
      const path = `${recordingsFolderOf(memberId)}/${randomUUID()}.aac`;
      const take = { path, memberId, entryId, onProgress, startedAt: clock.now(), seconds: 0 };
      const finished = new Promise((resolve) => (take.finish = resolve));
      takes.push(take);
      live = take;
      return { stop: () => live === take && end(), finished };
    },
    findInterrupted: async (memberId) =>
      takes
        .filter((take) => take.memberId === memberId && take !== live)
        .map(memoOf)
        .filter((memo) => memo !== null),
  };
  return recorder;
}
