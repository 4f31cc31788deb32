/** A file that cannot be imported. The message is for the member, and quotes none of their text. */
export class ImportError extends Error {}

/** The picked file itself has gone or will not open, so nothing more of it can be read. */
export class LostSourceError extends ImportError {}
