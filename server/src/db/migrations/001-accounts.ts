import { sql } from 'kysely';
import type { Migration } from 'kysely/migration';

export const accounts: Migration = {
  async up(db) {
    await sql`
      create table master_key (
        is_only_row boolean primary key default true check (is_only_row),
        fingerprint bytea not null
      );

      create table users (
        id uuid primary key,
        email text unique,
        wrapped_key bytea not null,
        created_at timestamptz not null
      );

      create table sessions (
        token_hash bytea primary key,
        user_id uuid not null references users on delete cascade,
        created_at timestamptz not null
      );
      create index on sessions (user_id);

      create table sign_in_codes (
        email_hash bytea primary key,
        code_hash bytea not null,
        expires_at timestamptz not null,
        tries_left integer not null,
        sends timestamptz[] not null,
        failures timestamptz[] not null
      );
      create index on sign_in_codes (expires_at);
    `.execute(db);
  },
};
