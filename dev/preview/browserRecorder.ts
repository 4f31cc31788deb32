import type { Recorder } from '@self-care/app/src/device/audio/recorder';
import { bytesOf } from './browserFiles';

/** Records in the browser's own format, with a made-up level. */
export const recorder: Recorder = {
  async start(_memberId, entryId, onProgress) {
    const stream = await navigator.mediaDevices.getUserMedia({ audio: true }).catch(() => null);
    if (!stream) return 'denied';

    const microphone = new MediaRecorder(stream);
    const startedAt = new Date();
    const elapsed = () => (Date.now() - startedAt.getTime()) / 1000;
    const meter = setInterval(() => onProgress({ seconds: elapsed(), level: Math.random() }), 100);
    const recorded = new Promise<BlobEvent>((resolve) => (microphone.ondataavailable = resolve));
    microphone.start();

    const finished = recorded.then(async ({ data }) => {
      clearInterval(meter);
      for (const track of stream.getTracks()) track.stop();
      const m4a = await bytesOf(data);
      return { entryId, startedAt, seconds: elapsed(), m4a, discard: async () => {} };
    });
    return { stop: () => microphone.stop(), finished };
  },
  findInterrupted: async () => [],
};
