import type { StoredRecording } from '@self-care/domain/vault/entryContent';
import { useRef } from 'react';
import type { Listening } from './listening';
import { RecordingPlayer } from './RecordingPlayer';

/** A player for each. Starting one stops the last. */
export function Recordings({ recordings }: { recordings: StoredRecording[] }) {
  const current = useRef<Listening | null>(null);

  function takeTurn(next: Listening): void {
    if (current.current !== next) current.current?.close();
    current.current = next;
  }

  return recordings.map((recording, index) => (
    <RecordingPlayer
      key={recording.path}
      recording={recording}
      name={recordings.length > 1 ? `recording ${index + 1}` : 'recording'}
      onPlay={takeTurn}
    />
  ));
}
