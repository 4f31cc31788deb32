import { randomUUID } from 'node:crypto';

export function newEmail(): string {
  return `${randomUUID()}@example.com`;
}
