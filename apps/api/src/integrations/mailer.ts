import { createTransport } from 'nodemailer';

const SMTP_TIMEOUT_MS = 10_000;

/** Plain text only, so that names typed by users cannot become markup. */
export type MailMessage = {
  to: string;
  subject: string;
  text: string;
  /** Defaults to a random one. */
  messageId?: string;
};
export type Mailer = { sendMail: (message: MailMessage) => Promise<void> };

export function createSmtpMailer(smtpUrl: string, mailFrom: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail(message) {
      await transport.sendMail({ ...message, from: mailFrom });
    },
  };
}
