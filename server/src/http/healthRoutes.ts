import { sql } from 'kysely';
import type { Database } from '../db/database.ts';
import type { App } from './createApp.ts';
import { Refusal } from './refusal.ts';

export function addHealthRoutes(app: App, db: Database): void {
  app.get('/health', async () => {
    try {
      await sql`select 1`.execute(db);
    } catch (cause) {
      throw new Refusal('unavailable', 'The database is not answering.', { cause });
    }
    return { status: 'ok' };
  });
}
