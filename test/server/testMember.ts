import type { Account } from '@self-care/domain/api/account';
import type { Session } from '@self-care/domain/api/auth';
import {
  type Cursor,
  FIRST_CURSOR,
  type SyncResponse,
  syncResponse,
} from '@self-care/domain/api/sync';
import type { LightMyRequestResponse as Response } from 'fastify';
import type { App } from '../../server/src/http/createApp.ts';
import { aMediaPath } from './records.ts';

/** One signed-in phone. */
export type TestMember = Session & {
  email: string;
  headers: { authorization: string };
  get(url: string): Promise<Response>;
  post(url: string, body: object): Promise<Response>;
  put(url: string, body: string | Buffer): Promise<Response>;
  delete(url: string): Promise<Response>;
  account(): Promise<Account>;
  /** The test stores read a token as the status to grant. */
  buy(token: string, store?: string): Promise<Response>;
  uploadUrl(path: string, bytes: number): Promise<string>;
  /** Stores a new file, and gives its path. */
  upload(content?: string | Buffer): Promise<string>;
  /** Throws unless the answer fits the wire contract. */
  sync(changes?: unknown[], cursor?: Cursor): Promise<SyncResponse>;
};

export function createTestMember(app: App, email: string, session: Session): TestMember {
  const headers = { authorization: `Bearer ${session.token}` };

  return {
    ...session,
    email,
    headers,
    get: (url) => app.inject({ method: 'GET', url, headers }),
    post: (url, body) => app.inject({ method: 'POST', url, headers, body }),
    put: (url, body) => app.inject({ method: 'PUT', url, headers, body }),
    delete: (url) => app.inject({ method: 'DELETE', url, headers }),
    async account() {
      return (await this.get('/account')).json();
    },
    buy(token, store = 'apple') {
      return this.post('/billing/purchases', { store, token });
    },
    async uploadUrl(path, bytes) {
      return (await this.post('/media/uploads', { path, bytes })).json().url;
    },
    async upload(content = 'ciphertext') {
      const path = aMediaPath(session.userId);
      await this.put(await this.uploadUrl(path, content.length), content);
      return path;
    },
    async sync(changes = [], cursor = FIRST_CURSOR) {
      const response = await this.post('/sync', { cursor, changes });
      return syncResponse.parse(response.json());
    },
  };
}
