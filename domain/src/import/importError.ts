/** A file that cannot be imported. The message is for the member, and quotes none of their text. */
export class ImportError extends Error {}
