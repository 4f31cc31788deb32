import { setAudioModeAsync } from 'expo-audio';

// The mode is the whole app's, and iOS resets what a call leaves out, so each use sets its own.

export function prepareToRecord(): Promise<void> {
  return setAudioModeAsync({
    playsInSilentMode: true,
    allowsRecording: true,
    interruptionMode: 'doNotMix',
  });
}

export function prepareToPlay(): Promise<void> {
  return setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'doNotMix' });
}

/** A practice is mostly silence, so the member's own music carries on beneath it. */
export function prepareToSpeak(): Promise<void> {
  return setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
}
