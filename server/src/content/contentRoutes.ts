import { catalogueQuery } from '@self-care/domain/api/content';
import { contentId } from '@self-care/domain/content/moduleSchema';
import { z } from 'zod';
import type { SignedInApp } from '../auth/requireSession.ts';
import { readEntitlement } from '../billing/entitlementQueries.ts';
import { requireEntitlement } from '../billing/requireEntitlement.ts';
import { Refusal } from '../http/refusal.ts';
import type { Services } from '../services.ts';
import { readCatalogueJson, readModuleJson } from './contentQueries.ts';

export function addContentRoutes(app: SignedInApp, services: Pick<Services, 'db' | 'now'>): void {
  const { db, now } = services;

  const catalogueOptions = { schema: { querystring: catalogueQuery } };
  app.get('/content/catalogue', catalogueOptions, async ({ query }, reply) => {
    const json = await readCatalogueJson(db, query.revision);
    // An empty catalogue would tell phones that every lesson had been withdrawn.
    if (!json) throw new Refusal('unavailable', 'The library isn’t ready yet. Try again later.');
    return reply.type('application/json').send(json);
  });

  const moduleOptions = { schema: { params: z.object({ id: contentId }) } };
  app.get('/content/modules/:id', moduleOptions, async ({ member, params }, reply) => {
    requireEntitlement(await readEntitlement(db, member.id, now()), 'This lesson');
    const json = await readModuleJson(db, params.id);
    if (!json) throw new Refusal('notFound', 'This module is no longer in the library.');
    return reply.type('application/json').send(json);
  });
}
