import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

/** Stops the screen from sleeping, until the function that it returns is called. */
export type KeepAwake = () => () => void;

export const keepAwake: KeepAwake = () => {
  const tag = randomUUID();
  // Either call fails only where there is no screen left to keep awake.
  activateKeepAwakeAsync(tag).catch(() => undefined);
  return () => void deactivateKeepAwake(tag).catch(() => undefined);
};
