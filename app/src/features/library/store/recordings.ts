import type { PublishedModule } from '@self-care/domain/api/content';
import { derivedId } from '@self-care/domain/sync/derivedId';
import { UnreachableError } from '../../../api/apiErrors';
import type { Files } from '../../../device/files/files';

const EXTENSION = /\.(m4a|mp3|aac|wav)(?=$|[?#])/i;

export function recordingsFolderOf(files: Files, memberId: string, moduleId: string): string {
  return `${files.mediaFolderOf(memberId)}/lessons/${moduleId}`;
}

/** iOS goes by a file's extension, so the name keeps the one in the address. */
export function recordingNameOf(url: string): string {
  return derivedId(url) + (EXTENSION.exec(url)?.[0] ?? '.m4a');
}

function recordingUrlsOf({ lessons }: PublishedModule): string[] {
  const blocks = lessons.flatMap((lesson) => lesson.blocks);
  return blocks.flatMap((block) => (block.type === 'audio' && block.url ? [block.url] : []));
}

/** Makes the folder hold this version's recordings and no others. */
export async function downloadRecordings(
  files: Files,
  folder: string,
  module: PublishedModule,
): Promise<void> {
  const wanted = new Map(recordingUrlsOf(module).map((url) => [recordingNameOf(url), url]));
  const held = await files.list(folder);

  for (const name of held) {
    if (!wanted.has(name)) await files.remove(`${folder}/${name}`);
  }
  for (const [name, url] of wanted) {
    if (held.includes(name)) continue;
    const status = await files.download(url, `${folder}/${name}`);
    // A busy host is worth another try. Where a recording is gone, the phone's voice stands in.
    if (status === 429 || status >= 500) throw new UnreachableError();
  }
}
