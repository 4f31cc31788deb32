import { describe, expect, test } from 'vitest';
import { keepBoth, keepBothUnlessDeleted, serverStandsUnlessDeleted } from './conflictRules.ts';

describe('keepBoth', () => {
  test('keeps two edits', () => {
    expect(keepBoth('mine', 'theirs')).toEqual({ keep: 'both' });
  });

  test('lets an edit on either side beat a deletion', () => {
    expect(keepBoth('mine', null)).toEqual({ keep: 'body', body: 'mine' });
    expect(keepBoth(null, 'theirs')).toEqual({ keep: 'server' });
  });
});

describe('keepBothUnlessDeleted', () => {
  test('keeps two edits', () => {
    expect(keepBothUnlessDeleted('mine', 'theirs')).toEqual({ keep: 'both' });
  });

  test('lets a deletion on either side beat an edit', () => {
    expect(keepBothUnlessDeleted(null, 'theirs')).toEqual({ keep: 'body', body: null });
    expect(keepBothUnlessDeleted('mine', null)).toEqual({ keep: 'server' });
  });
});

describe('serverStandsUnlessDeleted', () => {
  test('gives way to the server’s edit', () => {
    expect(serverStandsUnlessDeleted('mine')).toEqual({ keep: 'server' });
  });

  test('keeps a local deletion', () => {
    expect(serverStandsUnlessDeleted(null)).toEqual({ keep: 'body', body: null });
  });
});
