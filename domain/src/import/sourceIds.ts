import { derivedId } from '../sync/derivedId.ts';

// A source id follows from what another app's record says, so it could confirm a guess at that.
// It stays inside the sealed body. The id that the server sees mixes in the member's secret.

type Sourced = { sourceId?: string };

export function idFromSource(idSecret: string, sourceId: string): string {
  return derivedId(idSecret, 'import', sourceId);
}

/** In an export, a record goes by its source id. A conflict copy shares that, so keeps its own. */
export function idInFile(idSecret: string, id: string, { sourceId }: Sourced): string {
  return sourceId && id === idFromSource(idSecret, sourceId) ? sourceId : id;
}

export function idInAccount(idSecret: string, id: string, { sourceId }: Sourced): string {
  return id === sourceId ? idFromSource(idSecret, sourceId) : id;
}

export function linkedSourceIdOf(moodSourceId: string): string {
  return derivedId(moodSourceId, 'linked entry');
}
