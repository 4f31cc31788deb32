import { CodedError } from '../codedError.ts';

export async function within<T>(silenceMs: number, output: Promise<T>): Promise<T> {
  const silence = Promise.withResolvers<never>();
  const giveUp = () =>
    silence.reject(new CodedError('MODEL_SILENT', `The model was silent for ${silenceMs} ms.`));
  const timer = setTimeout(giveUp, silenceMs);
  try {
    return await Promise.race([output, silence.promise]);
  } finally {
    clearTimeout(timer);
  }
}

/** A stream does nothing until it is read. This starts it, and its clock, without waiting. */
export function startStream(
  silenceMs: number,
  stream: AsyncIterable<string>,
): AsyncIterable<string> {
  const chunks = stream[Symbol.asyncIterator]();
  const first = within(silenceMs, chunks.next());
  // A reader meets this failure below. If none ever comes, it must not crash the process.
  first.catch(() => undefined);

  async function* read(): AsyncIterable<string> {
    let next = await first;
    while (!next.done) {
      yield next.value;
      next = await within(silenceMs, chunks.next());
    }
  }
  return read();
}
