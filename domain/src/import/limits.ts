import { MAX_MEDIA_BYTES } from '../api/media.ts';

const MB = 1024 * 1024;

export const ARCHIVE_LIMIT = { bytes: 2048 * MB, label: '2 GB' };
export const TEXT_LIMIT = { bytes: 100 * MB, label: '100 MB' };
export const MEDIA_LIMIT = { bytes: MAX_MEDIA_BYTES, label: '25 MB' };

export const ARCHIVE_TOO_LARGE = `This file is over ${ARCHIVE_LIMIT.label}, the most an import can take.`;

/** An archive's list of files is read whole. This has room for over 200,000 of them. */
export const MAX_DIRECTORY_BYTES = 32 * MB;
