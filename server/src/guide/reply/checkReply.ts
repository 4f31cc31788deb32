import type { GuideEvent } from '@self-care/domain/api/guide';
import { isUnsafeReply, mayTurnUnsafe } from '@self-care/domain/safety/isUnsafeReply';
import { CodedError } from '../../codedError.ts';
import { hasPhoneNumber } from './phoneNumbers.ts';
import { assertFitsInMessage } from './replyLength.ts';
import { sentencesOf } from './sentences.ts';

export const HELP_POINTER = 'Tap “Need help now” for the right numbers to call where you are.';

/** Each check reads the whole reply again, so a model stuck on "Hi. Hi." would hold up the server. */
const MAX_SENTENCES = 100;

/**
 * A number may be another country's. Only its sentence gives way, because the reply around it is
 * likely to be the care that someone at risk most needs to read.
 */
function withoutPhoneNumber(sentence: string, shown: string): string {
  if (!hasPhoneNumber(sentence)) return sentence;
  if (shown.includes(HELP_POINTER)) return '';
  return sentence.replace(sentence.trimStart(), HELP_POINTER);
}

/** Releases sentences until one is unsafe. Throws if the reply is empty or too long. */
export async function* checkReply(
  chunks: AsyncIterable<string>,
): AsyncGenerator<GuideEvent, 'safe' | 'unsafe'> {
  let written = '';
  let shown = '';
  let sentenceCount = 0;
  const waiting: GuideEvent[] = [];
  for await (const sentence of sentencesOf(chunks)) {
    sentenceCount += 1;
    if (sentenceCount > MAX_SENTENCES) {
      throw new CodedError('REPLY_TOO_LONG', 'The reply had too many sentences.');
    }

    written += sentence;
    assertFitsInMessage(written);
    if (isUnsafeReply(written)) return 'unsafe';

    const text = withoutPhoneNumber(shown === '' ? sentence.trimStart() : sentence, shown);
    shown += text;
    assertFitsInMessage(shown);
    if (text !== '') waiting.push({ type: 'sentence', text });
    if (!mayTurnUnsafe(written)) yield* waiting.splice(0);
  }
  if (shown === '') throw new CodedError('REPLY_EMPTY', 'The reply was empty.');
  yield* waiting;
  return 'safe';
}
