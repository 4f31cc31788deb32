import { assertFitsInMessage } from './replyLength.ts';

// Ending a sentence too soon could release the first half of something unsafe, while ending it
// late only delays it. So a stop counts only once a capital is seen to follow, and a line break
// alone never does, which keeps a list with the words that lead into it.
const stopBeforeCapital = /[.!?]["'”’)*_]*(?=\s+(?:[-•*] |\d+[.)] )?["'“‘(*_]*\p{Lu})/gu;

const abbreviation = /\b(dr|mr|mrs|ms|mx|prof|st|vs|etc|approx|incl|max|min)\.$/i;
/** Also the end of "e.g.", "i.e." and "a.m.". */
const initial = /(^|[\s.(])\p{L}\.$/u;
const listNumber = /(^|[\n:])\s*\d+\.$/;
const ellipsis = /\.\s?\.$/;
const falseStops = [abbreviation, initial, listNumber, ellipsis];
const LONGEST_FALSE_STOP = 10;

function firstSentence(text: string): string | null {
  for (const stop of text.matchAll(stopBeforeCapital)) {
    const sentence = text.slice(0, stop.index + stop[0].length);
    const ending = sentence.slice(-LONGEST_FALSE_STOP);
    if (!falseStops.some((falseStop) => falseStop.test(ending))) return sentence;
  }
  return null;
}

/** Each sentence keeps the space before it. A stream that fails gives no unfinished sentence. */
export async function* sentencesOf(chunks: AsyncIterable<string>): AsyncIterable<string> {
  let pending = '';
  for await (const chunk of chunks) {
    pending += chunk;
    for (let sentence = firstSentence(pending); sentence; sentence = firstSentence(pending)) {
      yield sentence;
      pending = pending.slice(sentence.length);
    }
    assertFitsInMessage(pending);
  }
  if (pending.trim() !== '') yield pending.trimEnd();
}
