import { sql } from 'kysely';
import type { Migration } from 'kysely/migration';

export const content: Migration = {
  async up(db) {
    await sql`
      -- Each json column is a route's whole answer, kept as text so that it is sent unparsed.
      create table modules (
        id text primary key,
        json text not null
      );

      create table catalogue (
        is_only_row boolean primary key default true check (is_only_row),
        revision text not null,
        json text not null
      );
    `.execute(db);
  },
};
