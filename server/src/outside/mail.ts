import { createTransport } from 'nodemailer';

// With the defaults, a server that stops responding would occupy a job worker for ten minutes.
const SMTP_TIMEOUTS_MS = { connectionTimeout: 10_000, greetingTimeout: 15_000, socketTimeout: 30_000 };

// The enhanced status codes for an unknown mailbox or domain, and for a malformed address.
const BAD_ADDRESS_PATTERN = /^5\d\d[ -]5\.1\.[1-3]\b/;

/** Mail is plain text, so a member's words cannot become markup. */
export type SendMail = (mail: { to: string; subject: string; text: string }) => Promise<void>;

export function createSmtpSender(smtpUrl: string, fromAddress: string): SendMail {
  const transport = createTransport({ url: smtpUrl, ...SMTP_TIMEOUTS_MS });
  return async function sendMail(mail) {
    await transport
      .sendMail({ ...mail, from: { name: 'Workout Exercise', address: fromAddress } })
      .catch((error: Error & { response?: string }) => {
        // A mistyped address is not worth four days of retries.
        if (!BAD_ADDRESS_PATTERN.test(error.response ?? '')) throw error;
      });
  };
}
