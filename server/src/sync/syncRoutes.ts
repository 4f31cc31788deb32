import {
  MAX_SYNC_BYTES,
  type SyncPage,
  syncRequest,
  type SyncResponse,
} from '@self-care/domain/api/sync';
import type { BodyOf } from '@self-care/domain/records/collections';
import type { SignedInApp } from '../auth/requireSession.ts';
import { listMissing } from '../media/mediaVolume.ts';
import type { Services } from '../services.ts';
import { pullPage, type Unsealed } from './pullPage.ts';
import { pushChanges } from './pushChanges.ts';
import { readChanges } from './readChanges.ts';

type SyncServices = Pick<Services, 'db' | 'log' | 'mediaDir' | 'now'>;

const UNKNOWN_CURSOR: SyncResponse = { status: 'unknownCursor' };

/** Each record was checked and written as JSON on its way in, so it is only spliced in here. */
function pageJson(page: Omit<SyncPage, 'records'>, records: Unsealed[]): string {
  const otherFields = JSON.stringify(page).slice(1, -1);
  return `{${otherFields},"records":[${records.map(({ json }) => json).join(',')}]}`;
}

function mediaPathsIn({ collection, json }: Unsealed): string[] {
  if (collection !== 'vault_entries') return [];
  const { body } = JSON.parse(json) as { body: BodyOf<'vault_entries'> | null };
  return body?.mediaPaths ?? [];
}

/** Sync never checks entitlement, so nothing that a member wrote is ever stranded. */
export function addSyncRoutes(app: SignedInApp, services: SyncServices): void {
  const options = { schema: { body: syncRequest }, bodyLimit: MAX_SYNC_BYTES };

  app.post('/sync', options, async ({ member, body }, reply) => {
    const { changes, rejections: unreadable } = readChanges(member.id, body.changes);
    const overflow = await pushChanges(services, member, body.cursor, changes);
    if (overflow === 'unknownCursor') return UNKNOWN_CURSOR;

    const page = await pullPage(services, member, body);
    if (page === null) return UNKNOWN_CURSOR;

    const { records, damaged, cursor, hasMore } = page;
    const rejections = [...unreadable, ...overflow];
    // The one phone that still holds a file may only ever pull the entry that names it.
    const mediaPaths = [
      ...changes.flatMap((change) => change.mediaPaths),
      ...records.flatMap(mediaPathsIn),
    ];
    const missingMedia = await listMissing(services.mediaDir, mediaPaths);
    reply.type('application/json');
    return pageJson({ status: 'ok', rejections, missingMedia, damaged, cursor, hasMore }, records);
  });
}
