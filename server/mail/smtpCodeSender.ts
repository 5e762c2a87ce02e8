import { createTransport } from 'nodemailer';

import type { CodeSender } from './codeSender';

const SMTP_TIMEOUT_MS = 10_000;

export function createSmtpCodeSender(smtpUrl: string, from: string): CodeSender {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  return {
    async sendCode({ email, code, lifetimeMinutes }) {
      await transport.sendMail({
        from,
        // An address object is never parsed as a recipient list.
        to: { name: '', address: email },
        subject: `${code} is your Smidge code`,
        text: [
          `Your Smidge sign-in code is ${code}.`,
          `It works once, for the next ${lifetimeMinutes} minutes.`,
          "If you didn't ask for it, there's nothing you need to do.",
        ].join('\n\n'),
      });
    },
  };
}
