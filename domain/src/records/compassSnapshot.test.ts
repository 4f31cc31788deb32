import { expect, test } from 'vitest';
import { keepBothNotes } from './compassSnapshot.ts';

function snapshot(note, ring = 1) {
  const placements = [{ valueId: 'kindness', ring, angle: 0 }];
  return { createdAt: '2027-01-04T09:00:00.000Z', localDate: '2027-01-04', placements, note };
}

test('two notes for one week are joined, beside the server’s placements', () => {
  expect(keepBothNotes(snapshot('Slept badly.', 5), snapshot('Saw a friend.', 2))).toEqual({
    keep: 'body',
    body: snapshot('Saw a friend.\n\nSlept badly.', 2),
  });
});

test('a note that was already joined is not joined again', () => {
  const joined = snapshot('Saw a friend.\n\nSlept badly.');

  expect(keepBothNotes(snapshot('Slept badly.'), joined)).toEqual({ keep: 'server' });
});

test('a note that carries on from the server’s replaces it', () => {
  const longer = snapshot('Saw a friend.\n\nIt helped.');

  expect(keepBothNotes(longer, snapshot('Saw a friend.'))).toEqual({ keep: 'body', body: longer });
});

test('a note that happens to be part of a word in the other is kept', () => {
  expect(keepBothNotes(snapshot('happy'), snapshot('unhappy')).body.note).toBe('unhappy\n\nhappy');
});

test('a snapshot on either side beats a deletion', () => {
  const kept = snapshot('Saw a friend.');

  expect(keepBothNotes(kept, null)).toEqual({ keep: 'body', body: kept });
  expect(keepBothNotes(null, kept)).toEqual({ keep: 'server' });
});

function withStep(text, isDone = false) {
  return { ...snapshot(''), step: { valueId: 'kindness', text, isDone } };
}

test('a small step chosen on only one phone is kept', () => {
  expect(keepBothNotes(withStep('Ring Ama'), snapshot('')).body).toEqual(withStep('Ring Ama'));
});

test('a small step done on either phone stays done', () => {
  const done = withStep('Ring Ama', true);

  expect(keepBothNotes(done, withStep('Ring Ama')).body).toEqual(done);
  expect(keepBothNotes(withStep('Ring Ama'), done)).toEqual({ keep: 'server' });
});

test('of two different small steps, the second goes into the note', () => {
  expect(keepBothNotes(withStep('Water the fern'), withStep('Ring Ama')).body).toEqual({
    ...withStep('Ring Ama'),
    note: 'Another small step: Water the fern',
  });
});
