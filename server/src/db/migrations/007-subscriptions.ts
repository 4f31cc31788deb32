import { sql } from 'kysely';
import type { Migration } from 'kysely/migration';

export const subscriptions: Migration = {
  async up(db) {
    await sql`
      alter table users add purchase_id uuid not null unique default gen_random_uuid();

      create table subscriptions (
        store text not null check (store in ('apple', 'google')),
        id text not null,
        is_sandbox boolean not null,
        user_id uuid not null references users on delete cascade,
        status text not null check (status in ('trial', 'active')),
        until timestamptz not null,
        checked_at timestamptz not null,
        is_replaced boolean not null default false,
        primary key (store, id)
      );
      create index on subscriptions (user_id);
      create index on subscriptions (until) where checked_at < until;
    `.execute(db);
  },
};
