import { expect, test } from 'vitest';
import { readRecord } from './readRecord.ts';

const contact = {
  collection: 'safety_contacts',
  id: 'first',
  version: { '0123456789abcdef': 1 },
  body: { name: 'My sister', phone: '555 0100' },
};

test('a valid record is read unchanged', () => {
  expect(readRecord(contact)).toEqual({ record: contact });
});

test('a deletion has a body of null', () => {
  const deletion = { ...contact, body: null };

  expect(readRecord(deletion)).toEqual({ record: deletion });
});

test('a missing body is not a deletion', () => {
  expect(readRecord({ ...contact, body: undefined }).record).toBeNull();
});

test.each(['diaries', 'constructor', '__proto__'])('%s is not a collection', (collection) => {
  expect(readRecord({ ...contact, collection }).problem).toBe('Unknown collection.');
});

test('a problem names the field and not what it held', () => {
  const body = { ...contact.body, phone: 'ask at the clinic' };

  expect(readRecord({ ...contact, body }).problem).toBe('Invalid phone in safety_contacts.');
});

test('a field from a newer release is never silently dropped', () => {
  const body = { ...contact.body, relationship: 'family' };

  expect(readRecord({ ...contact, body }).problem).toBe('Invalid body in safety_contacts.');
});
