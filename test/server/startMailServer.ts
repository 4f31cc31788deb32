import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';

type Mail = { to: string[]; from?: string; subject?: string; code?: string };

/** An SMTP server on loopback, for one test. It offers no TLS. */
export async function startMailServer(): Promise<{ url: string; inbox: Mail[] }> {
  const inbox: Mail[] = [];
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, { envelope }, accept) {
      const to = envelope.rcptTo.map(({ address }) => address);
      const { from, subject, text } = await simpleParser(stream);
      inbox.push({ to, from: from?.text, subject, code: text?.match(/\b\d{6}\b/)?.[0] });
      accept();
    },
  });

  const listener = smtp.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => new Promise<void>((resolve) => smtp.close(() => resolve())));

  const { port } = listener.address() as AddressInfo;
  return { url: `smtp://127.0.0.1:${port}`, inbox };
}
