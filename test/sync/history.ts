import { findOrCreateUser } from '../../server/src/account/accountQueries.ts';
import { createSession } from '../../server/src/auth/sessionQueries.ts';
import { createDice } from './dice';
import { createLedger } from './ledger';
import { PLAIN_COLLECTIONS } from './plainRecords';

/** A history keeps to one collection, so that its changes collide. The Vault has the most to try. */
export const ROTA = [...PLAIN_COLLECTIONS, ...Array(7).fill('vault_entries')];

/** A new member, and all that the steps of one history share. */
export async function createHistory(server, seed: number) {
  const userId = await findOrCreateUser(server.db, server.masterKey, null, server.now());
  const token = await createSession(server.db, userId, server.now());
  const tell = (line: string) => history.story.push('  '.repeat(history.depth) + line);

  const history = {
    server,
    session: { userId, token },
    dice: createDice(seed),
    collection: ROTA[seed % ROTA.length],
    ledger: createLedger(tell),
    story: [],
    tell,
    /** How many steps the current one has interrupted. */
    depth: 0,
    /** While there are none, the network is calm. */
    stepsLeft: 0,
    requestCount: 0,
    phones: [],
    phrases: [],
    backups: [],
    lateRequests: [],
    uploadedFiles: [],
    removedFiles: [],
    errors: [],
    hasServerLostData: false,
    databases: new DisposableStack(),
  };
  return history;
}
