import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createMailer } from '../src/gateways/mailer.ts';

const FROM = 'Spinwell <no-reply@example.com>';
const MESSAGE = {
  to: 'owner@example.com',
  subject: 'Reset code',
  text: '12345678',
};

async function startSmtpServer() {
  const deliveries: { recipients: string[]; content: string }[] = [];
  const server = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    allowInsecureAuth: true,
    onAuth({ username, password }, _session, callback) {
      callback(password === 'p@ss' ? null : new Error('Invalid password'), {
        user: username,
      });
    },
    async onData(stream, { envelope }, callback) {
      deliveries.push({
        recipients: envelope.rcptTo.map(({ address }) => address),
        content: await text(stream),
      });
      callback();
    },
  });
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => new Promise<void>(resolve => server.close(resolve)));
  return {
    deliveries,
    host: `127.0.0.1:${(listener.address() as AddressInfo).port}`,
  };
}

describe('createMailer', () => {
  it("delivers a message with the URL's credentials", async () => {
    const { deliveries, host } = await startSmtpServer();

    await createMailer({
      url: `smtp://mailer:p%40ss@${host}`,
      from: FROM,
    }).sendMail(MESSAGE);

    expect(deliveries).toEqual([
      {
        recipients: [MESSAGE.to],
        content: expect.stringContaining(MESSAGE.text),
      },
    ]);
    expect(deliveries[0]?.content).toContain(`From: ${FROM}`);
  });

  it('rejects when the server refuses the credentials', async () => {
    const { host } = await startSmtpServer();
    const mailer = createMailer({
      url: `smtp://mailer:wrong@${host}`,
      from: FROM,
    });

    await expect(mailer.sendMail(MESSAGE)).rejects.toThrow('Invalid password');
  });

  it('is unavailable without a URL', async () => {
    const mailer = createMailer({ url: undefined, from: FROM });

    expect(mailer.isAvailable).toBe(false);
    await expect(mailer.sendMail(MESSAGE)).rejects.toThrow('SMTP_URL');
  });
});
