import { createTransport } from 'nodemailer';

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  isAvailable: boolean;
  sendMail(message: MailMessage): Promise<void>;
}

interface MailerOptions {
  /** An `smtp://` or `smtps://` URL, with credentials if the server needs them. */
  url: string | undefined;
  from: string | undefined;
}

const SMTP_TIMEOUT_MS = 15_000;

const unavailableMailer: Mailer = {
  isAvailable: false,
  sendMail: () =>
    Promise.reject(new Error('SMTP_URL and MAIL_FROM are not both configured')),
};

export function createMailer({ url, from }: MailerOptions): Mailer {
  if (!url || !from) {
    return unavailableMailer;
  }

  const transport = createTransport({
    url,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    isAvailable: true,
    async sendMail({ to, subject, text }) {
      // An address object is one recipient; a string would be parsed as a list.
      await transport.sendMail({
        from,
        to: { name: '', address: to },
        subject,
        text,
      });
    },
  };
}
