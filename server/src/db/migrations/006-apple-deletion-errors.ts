import { sql } from 'kysely';
import type { Migration } from 'kysely/migration';

export const appleDeletionErrors: Migration = {
  async up(db) {
    await sql`
      create table apple_nonces (
        nonce_hash bytea primary key,
        expires_at timestamptz not null
      );
      create index on apple_nonces (expires_at);

      create table apple_ids (
        subject text primary key,
        user_id uuid not null references users on delete cascade,
        sealed_token text not null
      );
      create index on apple_ids (user_id);

      create table deleted_sessions (token_hash bytea primary key);

      create table error_reports (
        day date not null,
        code text not null,
        build text not null,
        frames text not null,
        count integer not null,
        primary key (day, code, build, frames)
      );
    `.execute(db);
  },
};
