import type { AudioRecorder } from 'expo-audio';
import { File } from 'expo-file-system';
import { appState } from '../appState';
import { recordingsOf } from '../files/libraryFolders';
import { keepAwake } from '../keepAwake';
import { type Memo, nameRecording, readMemo } from './memo';
import { askForMicrophone, startMicrophone } from './microphone';

const METER_MS = 100;
const SILENCE_DB = -60;

/** `level` runs from 0, for silence, to 1. */
type OnProgress = (progress: { seconds: number; level: number }) => void;

/** It also ends by itself: at ten minutes, at a call, and when the member leaves the app. */
export type Recording = { stop(): void; finished: Promise<Memo | null> };

export type Recorder = {
  start(memberId: string, entryId: string, onProgress: OnProgress): Promise<Recording | 'denied'>;
  /** Recordings that were never discarded, as after a kill. One may already have been stored. */
  findInterrupted(memberId: string): Promise<Memo[]>;
};

let nameInUse: string | null = null;

/** Resolves when the recording should end. The library only pauses, and would resume unasked. */
async function follow(
  microphone: AudioRecorder,
  onProgress: OnProgress,
  stop: AbortController,
): Promise<void> {
  const end = () => stop.abort();
  const letSleep = keepAwake();
  const stopWatchingApp = appState.onChange((state) => state === 'background' && end());
  const finishing = microphone.addListener('recordingStatusUpdate', end);
  const meter = setInterval(() => {
    const { isRecording, durationMillis, metering = SILENCE_DB } = microphone.getStatus();
    if (!isRecording) return end();
    const level = Math.min(1, Math.max(0, 1 - metering / SILENCE_DB));
    onProgress({ seconds: durationMillis / 1000, level });
  }, METER_MS);

  await new Promise((resolve) => stop.signal.addEventListener('abort', resolve));
  clearInterval(meter);
  finishing.remove();
  stopWatchingApp();
  letSleep();
}

async function finish(microphone: AudioRecorder): Promise<Memo | null> {
  const recording = new File(String(microphone.uri));
  // What reached the file is good even if the recorder has failed.
  await microphone.stop().catch(() => undefined);
  microphone.release();
  return readMemo(recording).finally(() => (nameInUse = null));
}

export const recorder: Recorder = {
  async start(memberId, entryId, onProgress) {
    if (!(await askForMicrophone())) return 'denied';

    nameInUse = nameRecording(memberId, entryId);
    const microphone = await startMicrophone(nameInUse);
    const stop = new AbortController();
    const finished = follow(microphone, onProgress, stop).then(() => finish(microphone));
    return { stop: () => stop.abort(), finished };
  },
  async findInterrupted(memberId) {
    const idle = recordingsOf(memberId).filter(({ name }) => name !== `${nameInUse}.aac`);
    const memos = await Promise.all(idle.map(readMemo));
    return memos.filter((memo) => memo !== null);
  },
};
