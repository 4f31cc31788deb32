// A path is relative, such as `media/<member>/<name>`. iOS moves the app's folders at each update,
// so an absolute one would go stale wherever it was stored.

export function mediaFolderOf(memberId: string): string {
  return `media/${memberId}`;
}

export function cacheFolderOf(memberId: string): string {
  return `cache/${memberId}`;
}

export function isInCache(path: string): boolean {
  return path.startsWith('cache/');
}

/** A name can come from an imported archive, so it is never allowed to lead out of its folder. */
export function namesIn(path: string): string[] {
  const names = path.split('/');
  if (names.some((name) => ['', '.', '..'].includes(name))) {
    throw new Error('A path holds only the names of folders and a file.');
  }
  return names;
}
