import type { Archive } from '@self-care/domain/export/archive';
import type { EntryPaths } from '@self-care/domain/export/entryPaths';
import type { ExportedEntry } from '@self-care/domain/export/format';
import { idInFile } from '@self-care/domain/import/sourceIds';
import { type EntryContent, mediaPathsOf } from '@self-care/domain/vault/entryContent';
import { type Advance, WORK } from '../../../longTask';
import type { ReadableEntry } from '../../vault/entries/entry';
import { describeStamp } from '../../vault/entries/wording';
import { entryTextOf } from './entryText';
import type { SoughtFile } from './mediaSource';
import { OBSTACLES } from './obstacles';

type EntryJob = {
  archive: Archive;
  advance: Advance;
  idSecret: string;
  pathsFor(content: EntryContent): EntryPaths;
  seek(path: string): Promise<SoughtFile>;
};

type Media = Pick<ExportedEntry, 'photos' | 'recordings'>;

/** Copies a file into the zip, and says whether it could. `name` is for the report if not. */
type Copy = (from: string, to: string, name?: string) => Promise<boolean>;

async function writeMedia(content: EntryContent, paths: EntryPaths, copy: Copy): Promise<Media> {
  const media: Media = { photos: [], recordings: [] };

  for (const [index, { path, thumbnailPath, width, height }] of content.photos.entries()) {
    const file = paths.photo(index);
    if (!(await copy(path, file, `Photo ${index + 1}`))) continue;
    // A thumbnail is no loss, since an import can draw another.
    const hasThumbnail = await copy(thumbnailPath, paths.thumbnail(index));
    const thumbnailFile = hasThumbnail ? paths.thumbnail(index) : null;
    media.photos.push({ file, thumbnailFile, width, height });
  }

  for (const [index, { path, seconds }] of content.recordings.entries()) {
    const file = paths.recording(index);
    if (await copy(path, file, `Recording ${index + 1}`)) media.recordings.push({ file, seconds });
  }
  return media;
}

/** Writes an entry's media, its readable page and its record, all in one part. */
export async function writeEntry(entry: ReadableEntry, job: EntryJob): Promise<void> {
  const { content, createdAt } = entry;
  const { archive, advance } = job;

  const sought = new Map<string, SoughtFile>();
  for (const path of mediaPathsOf(content)) sought.set(path, await job.seek(path));
  const sizes = [...sought.values()].map(({ size }) => size);
  await archive.makeRoomFor(content, sizes);

  const copy: Copy = async (from, to, name) => {
    const contents = (await sought.get(from)?.read()) ?? 'missing';
    const isCopied = typeof contents !== 'string';
    if (isCopied) await archive.add(to, contents);
    else if (name) {
      const place = `${name} from ${describeStamp(content, 'd MMMM yyyy', true)}`;
      archive.leaveOut({ place, reason: OBSTACLES[contents] });
    }
    await advance(WORK.mediaFile);
    return isCopied;
  };

  const paths = job.pathsFor(content);
  const id = idInFile(job.idSecret, entry.id, content);
  const exported = { id, createdAt, ...content, ...(await writeMedia(content, paths, copy)) };
  await archive.add(paths.text, entryTextOf(exported));
  await archive.addRecord('vault_entries', exported);
}
