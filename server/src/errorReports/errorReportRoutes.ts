import { errorReport } from '@self-care/domain/api/errorReport';
import type { App } from '../http/createApp.ts';
import { perMinute } from '../http/rateLimits.ts';
import type { Services } from '../services.ts';
import { countErrorReport } from './errorReportQueries.ts';

type ErrorReportServices = Pick<Services, 'db' | 'now' | 'rateLimits'>;

export function addErrorReportRoutes(app: App, { db, now, rateLimits }: ErrorReportServices): void {
  const schema = { body: errorReport };
  const config = { rateLimit: perMinute(rateLimits.strict) };

  app.post('/error-reports', { schema, config }, async ({ body }, reply) => {
    await countErrorReport(db, body, now());
    return reply.status(204).send();
  });
}
