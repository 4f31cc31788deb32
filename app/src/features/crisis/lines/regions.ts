import table from './crisisResources.json';

/** Stands for every region that the table does not list. */
export const ELSEWHERE = 'ZZ';
export const ELSEWHERE_NAME = 'Somewhere else';

export type CrisisLine = {
  label: string;
  phone: string | null;
  textLine: { number: string; keyword: string | null } | null;
  /** Null means unknown, and never means always open. */
  hours: string | null;
  kind: string;
};

export type Region = { regionCode: string; name: string; emergency: string; lines: CrisisLine[] };

export const regions: Region[] = [...table].sort((a, b) => (a.name < b.name ? -1 : 1));

export function findRegion(regionCode: string | null): Region | null {
  return regions.find((region) => region.regionCode === regionCode) ?? null;
}

/** Such as "Samaritans · 24/7". */
export function describeLine({ label, hours }: CrisisLine): string {
  return `${label} · ${hours ?? 'Hours not confirmed'}`;
}

export function linesOf(region: Region | null, kind: 'crisis' | 'abuse'): CrisisLine[] {
  return region?.lines.filter((line) => line.kind === kind) ?? [];
}
