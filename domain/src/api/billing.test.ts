import { expect, test } from 'vitest';
import { entitlement, isEntitled } from './billing.ts';

test('only a trial or an active subscription entitles', () => {
  const statuses = entitlement.shape.status.options;

  expect(statuses.filter((status) => isEntitled({ status, until: null }))).toEqual([
    'trial',
    'active',
  ]);
});
