import {
  type CatalogueResponse,
  catalogueResponse,
  type PublishedModule,
  publishedModule,
} from '@self-care/domain/api/content';
import type { Api } from './api';

export function fetchCatalogue(api: Api, heldRevision: string | null): Promise<CatalogueResponse> {
  const query = heldRevision === null ? '' : `?revision=${heldRevision}`;
  return api.json({ method: 'GET', path: `/content/catalogue${query}` }, catalogueResponse);
}

export function fetchModule(api: Api, moduleId: string): Promise<PublishedModule> {
  return api.json({ method: 'GET', path: `/content/modules/${moduleId}` }, publishedModule);
}
