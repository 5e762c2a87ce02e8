import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { SIGN_IN_CODE_LENGTH } from '@/types/limits';

const MAX_MESSAGE_COUNT = 500;
const CODE_PATTERN = new RegExp(`\\b\\d{${SIGN_IN_CODE_LENGTH}}\\b`);

type InboxMessage = { to: string; code: string; receivedAt: number };

export type Inbox = {
  smtpUrl: string;
  /** Newest first. */
  messages: InboxMessage[];
  stop(): Promise<void>;
};

/** An SMTP server on a free loopback port that keeps sign-in codes in memory. */
export async function startInbox(): Promise<Inbox> {
  const messages: InboxMessage[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then(({ text }) => {
        const code = text?.match(CODE_PATTERN)?.[0] ?? '';
        for (const { address } of envelope.rcptTo) {
          messages.unshift({ to: address, code, receivedAt: Date.now() });
        }
        messages.splice(MAX_MESSAGE_COUNT);
        callback();
      }, callback);
    },
  });

  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    smtpUrl: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    messages,
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
