import type { EntryContent } from '../vault/entryContent.ts';
import { RECORDS_FOLDER } from './format.ts';

/** At four bytes each, this keeps a name within the 255 that file systems allow. */
const MOST_TITLE_CHARACTERS = 48;
const UNSAFE_IN_A_NAME = /[^\p{L}\p{M}\p{N}'’,&()-]+/gu;

export type EntryPaths = {
  text: string;
  photo(index: number): string;
  thumbnail(index: number): string;
  recording(index: number): string;
};

function safeTitleOf(title: string): string {
  const characters = [...title.replace(UNSAFE_IN_A_NAME, ' ').trim()];
  return characters.slice(0, MOST_TITLE_CHARACTERS).join('').trim();
}

/**
 * Gives each entry's files their places in the zip. A name is unique before its title begins, so
 * no system's idea of letter case or accents can make two collide. Media goes without the title,
 * so that an import still finds it after a tool has zipped it again in another encoding.
 */
export function createPathMaker(): (content: EntryContent) => EntryPaths {
  const timesUsed = new Map<string, number>();

  return ({ localDate, localTime, type, title }) => {
    const moment = localTime ? `${localDate} ${localTime.replace(':', '.')}` : localDate;
    const use = (timesUsed.get(moment) ?? 0) + 1;
    timesUsed.set(moment, use);

    const stem = use === 1 ? moment : `${moment} (${use})`;
    const start = `Vault/${localDate.slice(0, 4)}/${stem}`;
    const safeTitle = safeTitleOf(title);
    const kind = type === 'letter' ? 'unsent letter' : 'entry';
    return {
      text: safeTitle === '' ? `${start} ${kind}.txt` : `${start} ${kind} - ${safeTitle}.txt`,
      photo: (index) => `${start} photo ${index + 1}.jpg`,
      thumbnail: (index) => `${RECORDS_FOLDER}/thumbnails/${stem} photo ${index + 1}.jpg`,
      recording: (index) => `${start} recording ${index + 1}.m4a`,
    };
  };
}
