import {
  APIError,
  Environment,
  type JWSTransactionDecodedPayload as Transaction,
  type LastTransactionsItem,
  SignedDataVerifier,
  Status,
} from '@apple/app-store-server-library';
import type { Subscription } from '../store.ts';
import { type ApiKey, AppStoreClient, nullIfApiError } from './appStoreClient.ts';

export type AppleOptions = ApiKey & {
  appId: number;
  productId: string;
  /** Apple's root certificates, as DER. */
  roots: Buffer[];
  /** Whether to ask Apple if a certificate has been revoked. */
  onlineChecks: boolean;
  now: () => Date;
};

/** Production or the sandbox. App Review buys in the sandbox, against the production server. */
export type AppleEnvironment = {
  isSandbox: boolean;
  verifier: SignedDataVerifier;
  lookUp(id: string): Promise<Subscription | null>;
  bind(id: string, purchaseId: string): Promise<void>;
};

const nullIfUnknown = nullIfApiError(
  APIError.ACCOUNT_NOT_FOUND,
  APIError.ORIGINAL_TRANSACTION_ID_NOT_FOUND,
  APIError.TRANSACTION_ID_NOT_FOUND,
);
const nullIfSharedByFamily = nullIfApiError(APIError.FAMILY_TRANSACTION_NOT_SUPPORTED_ERROR);

/** Apple's other two environments skip the signature check, so they must never be named here. */
export function createAppleEnvironment(
  name: Environment.PRODUCTION | Environment.SANDBOX,
  url: string,
  options: AppleOptions,
): AppleEnvironment {
  const { roots, onlineChecks, bundleId, appId, now } = options;
  const isSandbox = name === Environment.SANDBOX;
  const verifier = new SignedDataVerifier(roots, onlineChecks, name, bundleId, appId);
  const client = new AppStoreClient(options, name, url);

  async function endOfAccess(
    item: LastTransactionsItem,
    transaction: Transaction,
  ): Promise<number> {
    const { expiresDate = 0, revocationDate } = transaction;
    const alreadyOver = Math.min(revocationDate ?? expiresDate, now().getTime());
    if (revocationDate) return alreadyOver;
    if (item.status === Status.ACTIVE) return expiresDate;
    if (item.status !== Status.BILLING_GRACE_PERIOD) return alreadyOver;

    const renewal = await verifier.verifyAndDecodeRenewalInfo(item.signedRenewalInfo ?? '');
    return renewal.gracePeriodExpiresDate ?? expiresDate;
  }

  async function lookUp(id: string): Promise<Subscription | null> {
    const statuses = await client.getAllSubscriptionStatuses(id).catch(nullIfUnknown);
    const item = statuses?.data
      ?.flatMap((group) => group.lastTransactions ?? [])
      .find(({ originalTransactionId }) => originalTransactionId === id);
    if (!item) return null;

    const transaction = await verifier.verifyAndDecodeTransaction(item.signedTransactionInfo ?? '');
    if (transaction.productId !== options.productId) return null;

    const status = transaction.offerDiscountType === 'FREE_TRIAL' ? 'trial' : 'active';
    const until = new Date(await endOfAccess(item, transaction));
    return { id, isSandbox, status, until, purchaseId: transaction.appAccountToken || undefined };
  }

  async function bind(id: string, appAccountToken: string): Promise<void> {
    await client.setAppAccountToken(id, { appAccountToken }).catch(nullIfSharedByFamily);
  }

  return { isSandbox, verifier, lookUp, bind };
}
