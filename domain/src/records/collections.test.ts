import { expect, test } from 'vitest';
import { collectionNames, collections } from './collections.ts';

test('settings are pushed first', () => {
  expect(collectionNames[0]).toBe('settings');
});

test('a Vault key is pushed before the entries that need it', () => {
  expect(collectionNames.filter((name) => name.startsWith('vault_'))).toEqual([
    'vault_keys',
    'vault_entries',
  ]);
});

test.each([
  'vault_keys',
  'vault_entries',
  'mood_entries',
  'safety_contacts',
  'safety_plan_items',
  'compass_values',
  'memory_items',
])('in %s, two edits both survive', (name) => {
  expect(collections[name].onConflict({ by: 'phone' }, { by: 'tablet' })).toEqual({ keep: 'both' });
});

test.each(['memory_items', 'conversations', 'messages'])('in %s, a deletion wins', (name) => {
  expect(collections[name].onConflict(null, { by: 'tablet' })).toEqual({
    keep: 'body',
    body: null,
  });
});
