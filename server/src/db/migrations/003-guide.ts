import { sql } from 'kysely';
import type { Migration } from 'kysely/migration';

export const guide: Migration = {
  async up(db) {
    await sql`
      create table guide_usage (
        user_id uuid primary key references users on delete cascade,
        day date not null,
        messages integer not null
      );

      create table crisis_referrals (
        day date not null,
        risk_flag text not null check (risk_flag in ('possible', 'high')),
        count integer not null,
        primary key (day, risk_flag)
      );

      create table reply_reports (
        id uuid primary key,
        user_id uuid not null references users on delete cascade,
        reported_at timestamptz not null,
        sealed bytea not null
      );
      create index on reply_reports (user_id);
    `.execute(db);
  },
};
