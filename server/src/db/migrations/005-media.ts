import { sql } from 'kysely';
import type { Migration } from 'kysely/migration';

export const media: Migration = {
  async up(db) {
    await sql`
      alter table users add record_bytes bigint not null default 0;

      create table media_files (
        path text collate "C" primary key,
        -- Null for a file whose account was lost in a database restore.
        user_id uuid references users on delete cascade,
        bytes integer not null,
        is_deleted boolean not null default false,
        unnamed_since timestamptz
      );
      create index on media_files (user_id) include (bytes, is_deleted);
      create index on media_files (unnamed_since) where unnamed_since is not null;

      create table media_names (
        user_id uuid not null references users on delete cascade,
        entry_id text collate "C" not null,
        path text collate "C" not null,
        primary key (user_id, entry_id, path)
      );
      create index on media_names (path);
    `.execute(db);
  },
};
