import {
  MAX_SYNC_BYTES,
  type SyncPage,
  syncRequest,
  type SyncResponse,
} from '@self-care/domain/api/sync';
import type { SignedInApp } from '../auth/requireSession.ts';
import { listMissing } from '../media/mediaVolume.ts';
import type { Services } from '../services.ts';
import { readPage } from './pullQueries.ts';
import { pushChanges } from './pushChanges.ts';
import { readChanges } from './readChanges.ts';
import { unsealRecord } from './sealedRecord.ts';

type SyncServices = Pick<Services, 'db' | 'mediaDir' | 'now'>;

const UNKNOWN_CURSOR: SyncResponse = { status: 'unknownCursor' };

/** Each record was checked and written as JSON on its way in, so it is only spliced in here. */
function pageJson(page: Omit<SyncPage, 'records'>, recordsAsJson: string[]): string {
  const otherFields = JSON.stringify(page).slice(1, -1);
  return `{${otherFields},"records":[${recordsAsJson.join(',')}]}`;
}

/** Sync never checks entitlement, so nothing that a member wrote is ever stranded. */
export function addSyncRoutes(app: SignedInApp, services: SyncServices): void {
  const { db, mediaDir } = services;
  const options = { schema: { body: syncRequest }, bodyLimit: MAX_SYNC_BYTES };

  app.post('/sync', options, async ({ member, body }, reply) => {
    const { changes, rejections: unreadable } = readChanges(member.id, body.changes);
    const overflow = await pushChanges(services, member, body.cursor, changes);
    if (overflow === 'unknownCursor') return UNKNOWN_CURSOR;

    const page = await readPage(db, member.id, body.cursor);
    if (page === null) return UNKNOWN_CURSOR;

    const { cursor, hasMore } = page;
    const rejections = [...unreadable, ...overflow];
    const mediaPaths = changes.flatMap((change) => change.mediaPaths);
    const missingMedia = await listMissing(mediaDir, mediaPaths);
    const records = page.records.map((record) => unsealRecord(member, record));
    reply.type('application/json');
    return pageJson({ status: 'ok', rejections, missingMedia, cursor, hasMore }, records);
  });
}
