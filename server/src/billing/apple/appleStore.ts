import {
  Environment,
  type SignedDataVerifier,
  VerificationException,
  VerificationStatus,
} from '@apple/app-store-server-library';
import { z } from 'zod';
import { CodedError } from '../../codedError.ts';
import type { Store, SubscriptionKey } from '../store.ts';
import { type AppleOptions, createAppleEnvironment } from './appleEnvironment.ts';

const APPLE_URLS = {
  production: 'https://api.storekit.apple.com',
  sandbox: 'https://api.storekit-sandbox.apple.com',
};

const notificationBody = z.object({ signedPayload: z.string() }).catch({ signedPayload: '' });

/** Gives the original transaction id, or undefined for signed data that holds no transaction. */
type ReadId = (verifier: SignedDataVerifier, signed: string) => Promise<string | undefined>;

const idInTransaction: ReadId = async (verifier, signed) => {
  const transaction = await verifier.verifyAndDecodeTransaction(signed);
  return transaction.originalTransactionId;
};

const idInNotification: ReadId = async (verifier, signed) => {
  // This does not verify the transaction inside.
  const { data } = await verifier.verifyAndDecodeNotification(signed);
  return data?.signedTransactionInfo && idInTransaction(verifier, data.signedTransactionInfo);
};

function nullIfUnverified(error: unknown): null {
  if (!(error instanceof VerificationException)) throw error;
  if (error.status !== VerificationStatus.RETRYABLE_VERIFICATION_FAILURE) return null;
  throw new CodedError('REVOCATION_UNCHECKED', 'Apple could not be asked about a certificate.');
}

export function createAppleStore(options: AppleOptions, urls = APPLE_URLS): Store {
  const production = createAppleEnvironment(Environment.PRODUCTION, urls.production, options);
  const sandbox = createAppleEnvironment(Environment.SANDBOX, urls.sandbox, options);
  const environmentOf = ({ isSandbox }: SubscriptionKey) => (isSandbox ? sandbox : production);

  /** The environment is the one whose verifier accepts the data, never one that a caller names. */
  async function keyIn(signed: string, readId: ReadId): ReturnType<Store['readNotification']> {
    for (const { verifier, isSandbox } of [production, sandbox]) {
      const id = await readId(verifier, signed).catch(nullIfUnverified);
      if (id !== null) return id ? { id, isSandbox } : 'irrelevant';
    }
    return 'forged';
  }

  return {
    async verify(token) {
      // An expired or refunded transaction is still well signed, so only the look-up counts.
      const key = await keyIn(token, idInTransaction);
      return typeof key === 'string' ? null : environmentOf(key).lookUp(key.id);
    },
    readNotification: ({ body }) =>
      keyIn(notificationBody.parse(body).signedPayload, idInNotification),
    lookUp: (key) => environmentOf(key).lookUp(key.id),
    confirm: (key, purchaseId) => environmentOf(key).bind(key.id, purchaseId),
  };
}
