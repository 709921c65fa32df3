import type { Mailer } from '../../server/src/gateways/mailer.ts';

export function createPrintingMailer(): Mailer {
  return {
    isAvailable: true,
    sendMail({ to, subject, text }) {
      console.log(`\nTo: ${to}\nSubject: ${subject}\n\n${text}\n`);
      return Promise.resolve();
    },
  };
}
