/** A body of null is a deletion. */
export type Resolution<Body> =
  { keep: 'server' } | { keep: 'both' } | { keep: 'body'; body: Body | null };

export type ConflictRule<Body> = (local: Body | null, server: Body | null) => Resolution<Body>;

/** For whatever the member wrote: an edit beats a deletion, and two edits both survive. */
export function keepBoth<Body>(local: Body | null, server: Body | null): Resolution<Body> {
  if (local === null) return { keep: 'server' };
  if (server === null) return { keep: 'body', body: local };
  return { keep: 'both' };
}

/** For guide memory: what the member asked to forget must not come back. */
export function keepBothUnlessDeleted<Body>(
  local: Body | null,
  server: Body | null,
): Resolution<Body> {
  if (local === null) return { keep: 'body', body: null };
  if (server === null) return { keep: 'server' };
  return { keep: 'both' };
}

/** For records whose words never change, where a second copy would only be a repeat. */
export function serverStandsUnlessDeleted<Body>(local: Body | null): Resolution<Body> {
  return local === null ? { keep: 'body', body: null } : { keep: 'server' };
}

export function serverStands<Body>(): Resolution<Body> {
  return { keep: 'server' };
}
