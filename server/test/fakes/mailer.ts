import type { Mailer, MailMessage } from '../../src/gateways/mailer.ts';

export interface FakeMailer extends Mailer {
  sentMessages: MailMessage[];
}

export function createFakeMailer(): FakeMailer {
  const sentMessages: MailMessage[] = [];
  return {
    isAvailable: true,
    sentMessages,
    sendMail(message) {
      sentMessages.push(message);
      return Promise.resolve();
    },
  };
}
