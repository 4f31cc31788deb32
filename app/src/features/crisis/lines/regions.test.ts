import { expect, test } from 'vitest';
import { z } from 'zod';
import table from './crisisResources.json';
import { findRegion } from './regions';

const number = z.string().regex(/^\*?\d[\d -]+$/);

const line = z
  .strictObject({
    label: z.string().min(1),
    phone: number.nullable(),
    textLine: z.strictObject({ number, keyword: z.string().nullable() }).nullable(),
    hours: z.string().nullable(),
    kind: z.enum(['crisis', 'abuse']),
    sources: z.array(z.url()).min(1),
  })
  .refine(({ phone, textLine }) => phone !== null || textLine !== null);

const region = z.strictObject({
  regionCode: z.string().regex(/^[A-Z]{2}$/),
  name: z.string().min(1),
  emergency: number,
  emergencySources: z.array(z.url()).min(2),
  lines: z.array(line),
});

test('every number in the table is whole and has its sources', () => {
  expect(z.array(region).safeParse(table).error).toBeUndefined();
});

test('the table lists 55 different regions', () => {
  expect(new Set(table.map(({ regionCode }) => regionCode)).size).toBe(55);
});

test('Australia’s emergency number keeps its zeros', () => {
  expect(findRegion('AU').emergency).toBe('000');
});
