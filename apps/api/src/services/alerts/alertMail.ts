import { type Alert, getAlertPath, getReturnTime } from '@roamwell/contracts/alerts';

import type { MailMessage } from '../../integrations/mailer';
import { formatLocalTime } from './alertKinds';

/** The message has a link and no position, since e-mail is stored and forwarded outside our control. */
export function buildAlertMail(
  alert: Alert,
  { userId, email, timeZone }: { userId: string; email: string; timeZone: string },
  publicUrl: string,
  now: Date,
): MailMessage {
  const timeLines = [`Time: ${formatLocalTime(alert.ts, timeZone, now)}`];
  const returnedAt = getReturnTime(alert);
  if (returnedAt) {
    timeLines.push(`Came back: ${formatLocalTime(returnedAt, timeZone, now)}`);
  }
  const paragraphs = [
    `${alert.title}. ${alert.message}`,
    timeLines.join('\n'),
    `Open Roamwell:\n${publicUrl}${getAlertPath(alert)}`,
    alert.kind === 'test'
      ? 'We sent this e-mail because you asked for a test alert in Settings.'
      : "We sent this e-mail because you hadn't opened this alert in the app.",
  ];
  return {
    to: email,
    subject: alert.title,
    text: paragraphs.join('\n\n'),
    // Equal on every attempt, so that a mail system can drop a send that a crash repeated.
    messageId: `<${alert.id}.${userId}@${new URL(publicUrl).hostname}>`,
  };
}
