import { DatabaseSync } from 'node:sqlite';
import { createApi } from '../../app/src/api/api';
import { openMigrated } from '../../app/src/db/migrate';
import { tidyVault } from '../../app/src/features/vault/tidyVault';
import { vaultOf } from '../../app/src/features/vault/vault';
import { fakeCipher } from '../fakes/fakeCipher';
import { fakeFiles } from '../fakes/fakeFiles';
import { fakePhotos } from '../fakes/fakePhotos';
import { fakeSecureStore } from '../fakes/fakeStores';
import { connectionTo } from '../fakes/nodeSqlite';
import { createLife } from './life';
import { carry } from './network';

/** Preparing is most of what a small statement costs, so each is prepared once. */
function openSqlite() {
  const sqlite = new DatabaseSync(':memory:');
  const prepare = sqlite.prepare.bind(sqlite);
  const statements = new Map();
  sqlite.prepare = (sql) => {
    if (!statements.has(sql)) statements.set(sql, prepare(sql));
    return statements.get(sql);
  };
  return sqlite;
}

/** Replaces `phone.app`, which holds all that a kill takes away. */
export async function launch({ dice, session }, phone) {
  const life = createLife();
  const services = {
    cipher: fakeCipher,
    clock: { now: () => phone.now },
    files: life.limit(phone.files),
    photos: fakePhotos(),
    random: dice,
    recorder: { findInterrupted: async () => [] },
    secureStore: life.limit(phone.secureStore),
  };
  const db = await openMigrated(life.limit(connectionTo(phone.sqlite)));
  const server = { url: '', ...life.limit(phone.network) };
  const api = createApi(server, { token: session.token, onSessionEnd() {} });
  const member = { id: session.userId, db, api };

  await tidyVault(services, member);
  const vault = vaultOf(services, member);
  phone.app = { ...services, db, api, vault, life, editor: null, running: new Set() };
}

export async function installPhone(history, name: string) {
  const { dice } = history;
  const network = { fetch: (url, init) => carry(history, phone, { url, ...init }) };
  const phone = {
    name,
    network,
    now: new Date('2027-01-08T09:00Z'),
    sqlite: history.databases.use(openSqlite()),
    files: fakeFiles(network),
    secureStore: fakeSecureStore(),
  };
  await launch(history, phone);

  // SQLite's own randomness has no seed.
  phone.sqlite.function('random', () => dice.below(1000));
  phone.sqlite.prepare('UPDATE device SET id = ?').run(dice.id());
  return phone;
}
