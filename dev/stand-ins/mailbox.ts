import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import PostalMime, { type Email } from 'postal-mime';
import { SMTPServer } from 'smtp-server';

export interface Mailbox {
  smtpUrl: string;
  /** Oldest first. */
  mails: (Email & { recipient: string | undefined })[];
  /** The next deliveries that fail with a temporary error. */
  pendingFailureCount: number;
  close: () => Promise<void>;
}

/** Starts an SMTP server on the loopback interface that keeps what it receives. */
export async function startMailbox(port = 0): Promise<Mailbox> {
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onMailFrom(_address, _session, done) {
      if (mailbox.pendingFailureCount === 0) return done();
      mailbox.pendingFailureCount -= 1;
      done(Object.assign(new Error('Try again later'), { responseCode: 451 }));
    },
    onRcptTo({ address }, _session, done) {
      done(address.endsWith('.invalid') ? new Error('5.1.2 No such domain') : undefined);
    },
    onData(stream, { envelope }, done) {
      void buffer(stream).then(async (bytes) => {
        mailbox.mails.push({ ...(await PostalMime.parse(bytes)), recipient: envelope.rcptTo[0]?.address });
        done();
      });
    },
  });
  // A client that is killed resets its connection.
  server.on('error', () => undefined);
  await once(server.listen(port, '127.0.0.1'), 'listening');

  const mailbox: Mailbox = {
    smtpUrl: `smtp://127.0.0.1:${(server.server.address() as AddressInfo).port}`,
    mails: [],
    pendingFailureCount: 0,
    close: () => new Promise((resolve) => server.close(resolve)),
  };
  return mailbox;
}

export function formatInbox({ mails }: Mailbox): string {
  const texts = mails
    .toReversed()
    .map((mail) => `To: ${mail.recipient}\nDate: ${mail.date}\nSubject: ${mail.subject}\n\n${mail.text}`);
  return texts.join(`\n${'─'.repeat(60)}\n\n`) || 'No mail yet.';
}
