import { expect, test } from 'vitest';
import { compare } from './problems.ts';

test('a surplus permission and a missing one are both named', () => {
  expect(compare(['LOCATION'], { CAMERA: 'Photos' })).toEqual([
    'LOCATION is asked for, but nothing uses it.',
    'CAMERA is missing. It is for: Photos.',
  ]);
});
