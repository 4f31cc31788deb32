import { useFocusEffect } from '@react-navigation/native';
import type { Block } from '@self-care/domain/content/moduleSchema';
import { useCallback, useEffect, useRef, useState } from 'react';
import type { Playback, Sound } from '../../../device/audio/player';
import { useMember } from '../../../member';
import { useServices } from '../../../services';
import { useLocalQuery } from '../../../useLocalQuery';
import { recordingNameOf, recordingsFolderOf } from '../../library/store/recordings';
import { readAloud } from './readAloud';

export type AudioBlock = Extract<Block, { type: 'audio' }>;
type Source = 'recording' | 'voice';
type Practice = Playback & { source: Source; play(): void; pause(): void; rewind(): void };

const UNPLAYED: Playback = { state: 'paused', position: 0, duration: 0 };

/** Null where the block has no recording, or it has not arrived. */
function useRecordingPath(moduleId: string, url: string | undefined): string | null {
  const { files } = useServices();
  const folder = recordingsFolderOf(files, useMember().id, moduleId);
  const found = useLocalQuery(['recording', moduleId, url], async () => {
    if (!url) return null;
    const path = `${folder}/${recordingNameOf(url)}`;
    return (await files.sizeOf(path)) === null ? null : path;
  });
  return found.data ?? null;
}

export function usePractice(moduleId: string, { url, script }: AudioBlock): Practice {
  const services = useServices();
  const path = useRecordingPath(moduleId, url);
  const sound = useRef<Sound | null>(null);
  const [opened, setOpened] = useState<Source | null>(null);
  const [playback, setPlayback] = useState(UNPLAYED);

  const pause = useCallback(() => sound.current?.pause(), []);
  useFocusEffect(useCallback(() => pause, [pause]));
  useEffect(() => () => sound.current?.close(), []);

  function play(): void {
    const hasFailed = playback.state === 'failed';
    if (!sound.current || hasFailed) {
      sound.current?.close();
      const usesRecording = path !== null && !hasFailed;
      sound.current = usesRecording
        ? services.player.open(path, setPlayback)
        : readAloud(script, services, setPlayback);
      setOpened(usesRecording ? 'recording' : 'voice');
    }
    sound.current.play().catch(fail);
  }

  function fail(): void {
    setPlayback({ ...UNPLAYED, state: 'failed' });
  }

  function rewind(): void {
    pause();
    sound.current?.seekTo(0).catch(fail);
  }

  const source = opened ?? (path === null ? 'voice' : 'recording');
  return { ...playback, source, play, pause, rewind };
}
