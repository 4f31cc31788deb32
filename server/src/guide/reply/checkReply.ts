import type { GuideEvent } from '@self-care/domain/api/guide';
import { isUnsafeReply, mayTurnUnsafe } from '@self-care/domain/safety/isUnsafeReply';
import { CodedError } from '../../codedError.ts';
import { withoutPhoneNumbers } from './phoneNumbers.ts';
import { assertFitsInMessage } from './replyLength.ts';
import { sentencesOf } from './sentences.ts';

/** Each check reads the whole reply again, so a model stuck on "Hi. Hi." would hold up the server. */
const MAX_SENTENCES = 100;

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

    const text = withoutPhoneNumbers(shown === '' ? sentence.trimStart() : sentence);
    shown += text;
    assertFitsInMessage(shown);
    waiting.push({ type: 'sentence', text });
    if (!mayTurnUnsafe(written)) yield* waiting.splice(0);
  }
  if (shown === '') throw new CodedError('REPLY_EMPTY', 'The reply was empty.');
  yield* waiting;
  return 'safe';
}
