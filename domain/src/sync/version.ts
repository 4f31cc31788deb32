import { z } from 'zod';

const MAX_DEVICES = 200;

/** Each device that has saved a record, with its count of saves when it last did. */
export const version = z
  .record(z.string().regex(/^[0-9a-f]{16}$/), z.int().min(1))
  .refine((counts) => Object.keys(counts).length > 0, 'A version names at least one device')
  .refine((counts) => Object.keys(counts).length <= MAX_DEVICES, 'Too many devices');

export type Version = z.infer<typeof version>;
export type VersionOrder = 'same' | 'older' | 'newer' | 'conflicting';

function hasSavesMissingFrom(a: Version, b: Version): boolean {
  return Object.entries(a).some(([device, saves]) => saves > (b[device] ?? 0));
}

/** Says what `a` is, next to `b`. */
export function compareVersions(a: Version, b: Version): VersionOrder {
  const isAhead = hasSavesMissingFrom(a, b);
  const isBehind = hasSavesMissingFrom(b, a);
  if (isAhead && isBehind) return 'conflicting';
  if (isAhead) return 'newer';
  if (isBehind) return 'older';
  return 'same';
}

export function mergeVersions(a: Version, b: Version): Version {
  const merged = { ...a };
  for (const [device, saves] of Object.entries(b)) {
    merged[device] = Math.max(saves, a[device] ?? 0);
  }
  return merged;
}
