import { createTransport } from 'nodemailer';

/** Mail is plain text, so a member's words cannot become markup. */
export type SendMail = (mail: { to: string; subject: string; text: string }) => Promise<void>;

export function createSmtpSender(smtpUrl: string, fromAddress: string): SendMail {
  const transport = createTransport(smtpUrl);
  return async function sendMail(mail) {
    await transport.sendMail({ ...mail, from: { name: 'Workout Exercise', address: fromAddress } });
  };
}
