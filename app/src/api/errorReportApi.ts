import type { ErrorReport } from '@self-care/domain/api/errorReport';
import { z } from 'zod';
import type { Api } from './api';

export function postErrorReport(api: Api, report: ErrorReport): Promise<void> {
  return api.json({ method: 'POST', path: '/error-reports', body: report }, z.undefined());
}
