import { type SyncRequest, type SyncResponse, syncResponse } from '@self-care/domain/api/sync';
import type { Api } from './api';

export function postSync(api: Api, request: SyncRequest): Promise<SyncResponse> {
  return api.json({ method: 'POST', path: '/sync', body: request }, syncResponse);
}
