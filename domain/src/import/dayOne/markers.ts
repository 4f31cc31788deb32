/** `![](dayone-moment://ID)` for a photo. The rest name their kind: `dayone-moment:/audio/ID`. */
const MARKER = /!\[([^[\]\n]*)\]\(dayone\\?-moment:\/+(?:(\w+)\/)?([^()\s/]*)\)/g;

export type Marker = { kind: string; identifier: string };

export function markersIn(markdown: string): Marker[] {
  return [...markdown.matchAll(MARKER)].map(([, , kind = 'photo', identifier = '']) => ({
    kind,
    identifier,
  }));
}

/** Day One shows media on a line of its own, so the words on each side must not run together. */
export function withoutMarkers(markdown: string): string {
  return markdown.replace(MARKER, '\n$1\n');
}
