import { createTransport } from 'nodemailer';
import type { DeliverCode } from './authService.ts';
import { CODE_MINUTES } from './codeRules.ts';

/** A member is waiting, and nodemailer's own timeouts run to minutes. */
const TIMEOUT_MS = 10_000;

type Options = {
  url: string;
  from: string;
  /** Without this, mail goes in plain text whenever the server does not offer TLS. */
  requireTls: boolean;
};

function emailText(code: string): string {
  return [
    `Your sign-in code is ${code}.`,
    `It works once, for ${CODE_MINUTES} minutes. We will never ask you to share it.`,
    'If you did not ask for a code, you can ignore this email.',
  ].join('\n\n');
}

export function createSmtpDelivery({ url, from, requireTls }: Options): DeliverCode {
  const transport = createTransport({
    url,
    requireTLS: requireTls,
    dnsTimeout: TIMEOUT_MS,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });

  return async (email, code) => {
    // The subject shows on a locked screen, so the code stays out of it.
    const subject = 'Your Self Care sign-in code';
    await transport.sendMail({ from, to: email, subject, text: emailText(code) });
  };
}
