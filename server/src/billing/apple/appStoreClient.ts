import type { KeyObject } from 'node:crypto';
import {
  type APIError,
  APIException,
  AppStoreServerAPIClient,
  type Environment,
} from '@apple/app-store-server-library';
import { CodedError } from '../../codedError.ts';

const TIMEOUT_MS = 10_000;

export type ApiKey = { bundleId: string; issuerId: string; keyId: string; privateKey: KeyObject };

type Fetch = AppStoreServerAPIClient['makeFetchRequest'];

/** Apple's client, which by itself has no timeout and no setting for its address. */
export class AppStoreClient extends AppStoreServerAPIClient {
  readonly #url: string;

  constructor({ bundleId, issuerId, keyId, privateKey }: ApiKey, name: Environment, url: string) {
    const pem = privateKey.export({ type: 'pkcs8', format: 'pem' }).toString();
    super(pem, keyId, issuerId, bundleId, name);
    this.#url = url;
  }

  protected override makeFetchRequest(...call: Parameters<Fetch>): ReturnType<Fetch> {
    const [path, query, method, body, headers] = call;
    const signal = AbortSignal.timeout(TIMEOUT_MS);
    const response = fetch(`${this.#url}${path}?${query}`, { method, body, headers, signal });
    // The library's type is node-fetch's, but it uses only `ok`, `status` and `json`.
    return response as unknown as ReturnType<Fetch>;
  }
}

/** For a `catch`. It turns the API errors that a caller expects into null, and throws the rest. */
export function nullIfApiError(...expected: APIError[]): (error: unknown) => null {
  return (error) => {
    if (!(error instanceof APIException)) throw error;
    if (error.apiError && expected.includes(error.apiError)) return null;
    throw new CodedError(`HTTP_${error.httpStatusCode}`, 'The App Store refused the request.');
  };
}
