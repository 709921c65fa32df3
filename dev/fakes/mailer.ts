import type { Mailer, MailMessage } from '../../server/src/gateways/mailer.ts';

export function createDevMailer(
  onSend?: (message: MailMessage) => void,
): Mailer & { sentMail: MailMessage[] } {
  const sentMail: MailMessage[] = [];
  return {
    isAvailable: true,
    sentMail,
    sendMail(message) {
      sentMail.push(message);
      onSend?.(message);
      return Promise.resolve();
    },
  };
}
