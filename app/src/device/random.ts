import { getRandomValues, randomUUID } from 'expo-crypto';

export type Random = { id(): string; bytes(count: number): Uint8Array };

export const random: Random = {
  id: randomUUID,
  // Not `getRandomBytes`, which falls back to Math.random in development.
  bytes: (count) => getRandomValues(new Uint8Array(count)),
};
