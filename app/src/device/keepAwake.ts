import { requireNativeModule } from 'expo';
import { randomUUID } from 'expo-crypto';

/** Stops the screen from sleeping, until the function that it returns is called. */
export type KeepAwake = () => () => void;

type NativeKeepAwake = Record<'activate' | 'deactivate', (tag: string) => Promise<unknown>>;

export const keepAwake: KeepAwake = () => {
  // The expo package links this module into every app.
  const native = requireNativeModule<NativeKeepAwake>('ExpoKeepAwake');
  const tag = randomUUID();
  // Either call fails only where there is no screen left to keep awake.
  native.activate(tag).catch(() => undefined);
  return () => void native.deactivate(tag).catch(() => undefined);
};
