import { FIRST_CURSOR } from '@self-care/domain/api/sync';
import { deliver } from './network';

export async function damageRow(history) {
  const { server, session, dice, tell } = history;
  const rows = await server.db
    .selectFrom('records')
    .select(['user_id', 'collection', 'id'])
    .where('user_id', '=', session.userId)
    .orderBy('seq')
    .execute();
  const chosen = dice.pick(rows);
  if (!chosen) return;

  tell(`The server’s row of ${chosen.collection} ${chosen.id} is damaged`);
  history.hasServerLostData = true;
  await server.db
    .updateTable('records')
    .set({ sealed: Buffer.alloc(100) })
    .where((row) => row.and(chosen))
    .execute();
}

/** Damage shows only when a row is read, so this pulls everything, as one more phone would. */
export async function findDamage(history) {
  history.tell('Every row is read');
  const { token } = history.session;
  const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json' };

  const damaged = [];
  let page = { cursor: FIRST_CURSOR, hasMore: true };
  while (page.hasMore) {
    const body = JSON.stringify({ cursor: page.cursor, changes: [] });
    page = await (await deliver(history, { url: '/sync', method: 'POST', headers, body })).json();
    damaged.push(...page.damaged);
  }
  return damaged;
}
