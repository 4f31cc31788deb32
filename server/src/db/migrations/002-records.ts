import { sql } from 'kysely';
import type { Migration } from 'kysely/migration';

export const records: Migration = {
  async up(db) {
    await sql`
      alter table users
        add last_seq bigint not null default 0,
        add last_push_token uuid;

      create table records (
        user_id uuid not null references users on delete cascade,
        collection text collate "C" not null,
        id text collate "C" not null,
        seq bigint not null,
        version jsonb not null,
        sealed bytea not null,
        primary key (user_id, collection, id),
        unique (user_id, seq)
      );
      -- Ciphertext does not compress, so PostgreSQL is told not to try.
      alter table records alter sealed set storage external;

      create table pushes (
        user_id uuid not null references users on delete cascade,
        token uuid not null,
        last_seq bigint not null,
        primary key (user_id, token)
      );
    `.execute(db);
  },
};
