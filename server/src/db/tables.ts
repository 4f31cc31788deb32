import type { Version } from '@self-care/domain/sync/version';
import type { Generated, JSONColumnType } from 'kysely';
import type { StoreName } from '../billing/store.ts';

/** The tables as the migrations leave them. */
export type Tables = {
  master_key: { fingerprint: Buffer };
  users: {
    id: string;
    email: string | null;
    wrapped_key: Buffer;
    created_at: Date;
    purchase_id: Generated<string>;
    last_seq: Generated<number>;
    record_bytes: Generated<number>;
    last_push_token: string | null;
  };
  sessions: { token_hash: Buffer; user_id: string; created_at: Date };
  sign_in_codes: {
    email_hash: Buffer;
    code_hash: Buffer;
    expires_at: Date;
    tries_left: number;
    sends: Date[];
    failures: Date[];
  };
  subscriptions: {
    store: StoreName;
    id: string;
    is_sandbox: boolean;
    user_id: string;
    status: 'trial' | 'active';
    until: Date;
    checked_at: Date;
    is_replaced: Generated<boolean>;
  };
  records: {
    user_id: string;
    collection: string;
    id: string;
    seq: number;
    version: JSONColumnType<Version>;
    sealed: Buffer;
    is_damaged: Generated<boolean>;
  };
  pushes: { user_id: string; token: string; last_seq: number };
  guide_usage: { user_id: string; day: string; messages: number };
  crisis_referrals: { day: string; risk_flag: 'possible' | 'high'; count: number };
  reply_reports: { id: string; user_id: string; reported_at: Date; sealed: Buffer };
  modules: { id: string; json: string };
  catalogue: { revision: string; json: string };
  media_files: {
    path: string;
    user_id: string | null;
    bytes: number;
    is_deleted: Generated<boolean>;
    unnamed_since: Date | null;
  };
  media_names: { user_id: string; entry_id: string; path: string };
  apple_nonces: { nonce_hash: Buffer; expires_at: Date };
  apple_ids: { subject: string; user_id: string; sealed_token: string };
  deleted_sessions: { token_hash: Buffer };
  error_reports: { day: string; code: string; build: string; frames: string; count: number };
};
