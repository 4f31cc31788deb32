import { unreachable } from './apiErrors';
import type { SilenceLimit } from './silenceLimit';

/** Gives a function that waits for the body's next piece of text, and gives null at its end. */
export function textReader(response: Response, limit: SilenceLimit): () => Promise<string | null> {
  const reader = response.body?.getReader() ?? unreachable();
  const decoder = new TextDecoder();

  return async () => {
    const chunk = await reader.read().catch(unreachable);
    limit.restart();
    return chunk.done ? null : decoder.decode(chunk.value, { stream: true });
  };
}
