import { derivedId } from '../sync/derivedId.ts';

/** Gives ids that come out the same on every reading. Twins are numbered, so both are kept. */
export function createIdMaker(app: string): (...parts: unknown[]) => string {
  const timesSeen = new Map<string, number>();

  return (...parts) => {
    const id = derivedId(app, ...parts);
    const earlierTwins = timesSeen.get(id) ?? 0;
    timesSeen.set(id, earlierTwins + 1);
    return earlierTwins === 0 ? id : derivedId(id, earlierTwins);
  };
}
