import { sql } from 'kysely';
import type { Migration } from 'kysely/migration';

export const damagedRecords: Migration = {
  async up(db) {
    await sql`alter table records add is_damaged boolean not null default false`.execute(db);
  },
};
