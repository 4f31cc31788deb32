import type { KeyObject } from 'node:crypto';
import type { Account } from '@self-care/domain/api/account';
import type { AppleSignIn } from './auth/apple/appleSignIn.ts';
import type { AuthService } from './auth/authService.ts';
import type { Store, StoreName } from './billing/store.ts';
import type { Database } from './db/database.ts';
import type { GuideModel } from './guide/guideModel.ts';
import type { RateLimits } from './http/rateLimits.ts';
import type { Log } from './log.ts';

/** What an entry point hands to `buildServer`. Each group of routes picks only what it uses. */
export type Services = {
  db: Database;
  auth: AuthService;
  appleSignIn: AppleSignIn;
  guideModel: GuideModel;
  /** Who runs the model. A member's consent counts only while it names this provider. */
  guideProvider: string;
  operator: Account['operator'];
  stores: Record<StoreName, Store>;
  /** A folder that every server shares. */
  mediaDir: string;
  masterKey: KeyObject;
  now: () => Date;
  log: Log;
  rateLimits: RateLimits;
  /** Addresses or ranges whose `X-Forwarded-For` is believed. */
  trustedProxies: string[];
};
