import { MAX_MESSAGE_LENGTH } from '@self-care/domain/records/message';
import { countCharacters } from '@self-care/domain/text';
import { CodedError } from '../../codedError.ts';

/** An over-long reply fails rather than being trimmed, since its end may be what made it safe. */
export function assertFitsInMessage(text: string): void {
  if (countCharacters(text) > MAX_MESSAGE_LENGTH) {
    throw new CodedError('REPLY_TOO_LONG', 'The reply was too long.');
  }
}
