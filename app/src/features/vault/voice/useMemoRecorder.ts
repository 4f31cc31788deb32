import { useFocusEffect } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useCallback, useRef, useState } from 'react';
import type { Memo } from '../../../device/audio/memo';
import type { Recording } from '../../../device/audio/recorder';
import { useMember } from '../../../member';
import { useServices } from '../../../services';
import { showFailure } from '../../../ui/toast';

const METER_BARS = 36;
const SILENCE = { seconds: 0, levels: new Array<number>(METER_BARS).fill(0) };

type MemoRecorder = typeof SILENCE & {
  isRecording: boolean;
  isDenied: boolean;
  start(): void;
  stop(): void;
};

/** However a recording ends, `onRecorded` gets what there is of it, even once the screen has gone. */
export function useMemoRecorder(onRecorded: (memo: Memo) => void): MemoRecorder {
  const { recorder, random } = useServices();
  const member = useMember();
  const [meter, setMeter] = useState(SILENCE);
  const [isDenied, setIsDenied] = useState(false);
  const live = useRef<Recording | null>(null);
  const isWanted = useRef(false);

  const record = useMutation({
    async mutationFn() {
      const recording = await recorder.start(member.id, random.id(), ({ seconds, level }) =>
        setMeter(({ levels }) => ({ seconds, levels: [...levels.slice(1), level] })),
      );
      setIsDenied(recording === 'denied');
      if (recording === 'denied') return;

      live.current = recording;
      // The member may have left while the microphone was starting.
      if (!isWanted.current) recording.stop();
      const memo = await recording.finished;
      if (memo) onRecorded(memo);
      else showFailure('Nothing was recorded.');
    },
  });

  function start(): void {
    isWanted.current = true;
    setMeter(SILENCE);
    record.mutate();
  }

  const stop = useCallback(() => {
    isWanted.current = false;
    live.current?.stop();
  }, []);
  // The microphone is never left on behind another screen.
  useFocusEffect(useCallback(() => stop, [stop]));

  return { ...meter, isRecording: record.isPending, isDenied, start, stop };
}
