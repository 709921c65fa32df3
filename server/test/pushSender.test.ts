import Fastify, { type FastifyReply } from 'fastify';
import { describe, expect, it, onTestFinished } from 'vitest';

import {
  createPushSender,
  type PushMessage,
  type PushSenderOptions,
} from '../src/gateways/pushSender.ts';

function buildMessage(overrides: Partial<PushMessage> = {}): PushMessage {
  return {
    platform: 'ios',
    token: 'device-token',
    notificationId: 'notification-1',
    applianceId: 'appliance-1',
    kind: 'runFinished',
    title: 'Laundry room has finished',
    body: 'Standard is done.',
    channelId: 'runs',
    ...overrides,
  };
}

const buildRelayResponse = (overrides = {}) => ({
  success: 'ok',
  counts: 1,
  logs: [],
  ...overrides,
});

const buildFailureResponse = (error: string) =>
  buildRelayResponse({
    logs: [{ type: 'failed-push', platform: 'ios', token: '***', error }],
  });

async function startMockRelay(
  respond: (reply: FastifyReply) => unknown = () => buildRelayResponse(),
  senderOptions: Partial<PushSenderOptions> = {},
) {
  const requests: { body: unknown; authorization: string | undefined }[] = [];
  const relay = Fastify({ forceCloseConnections: true });
  relay.post('/api/push', async (request, reply) => {
    requests.push({
      body: request.body,
      authorization: request.headers.authorization,
    });
    return await respond(reply);
  });
  const origin = await relay.listen({ host: '127.0.0.1', port: 0 });
  onTestFinished(() => relay.close());
  const sender = createPushSender({
    url: `${origin}/api/push`,
    iosTopic: 'com.example.spinwell',
    ...senderOptions,
  });
  return { sender, requests };
}

const expectedCommonFields = {
  notif_id: 'notification-1',
  tokens: ['device-token'],
  title: 'Laundry room has finished',
  message: 'Standard is done.',
  priority: 'high',
  sound: 'default',
  data: {
    body: {
      notificationId: 'notification-1',
      applianceId: 'appliance-1',
      kind: 'runFinished',
    },
  },
};

describe('createPushSender', () => {
  it('posts an iOS alert whose collapse id is the notification id', async () => {
    const { sender, requests } = await startMockRelay();

    expect(await sender.send(buildMessage())).toBe('sent');
    expect(requests[0]?.body).toEqual({
      notifications: [
        {
          ...expectedCommonFields,
          platform: 1,
          topic: 'com.example.spinwell',
          push_type: 'alert',
          collapse_id: 'notification-1',
          'thread-id': 'appliance-1',
        },
      ],
    });
  });

  it('posts an Android notification with a channel, a tag and no broadcast topic', async () => {
    const { sender, requests } = await startMockRelay();

    await sender.send(buildMessage({ platform: 'android' }));

    expect(requests[0]?.body).toEqual({
      notifications: [
        {
          ...expectedCommonFields,
          platform: 2,
          android: {
            notification: { channel_id: 'runs', tag: 'notification-1' },
          },
        },
      ],
    });
  });

  it('sends the access token as a bearer header', async () => {
    const { sender, requests } = await startMockRelay(undefined, {
      accessToken: 'relay-secret',
    });

    await sender.send(buildMessage());

    expect(requests[0]?.authorization).toBe('Bearer relay-secret');
  });

  it.each([
    'Unregistered',
    'ExpiredToken',
    'NotRegistered',
    'Requested entity was not found.',
  ])('reports an invalid token for the provider error "%s"', async error => {
    const { sender } = await startMockRelay(() => buildFailureResponse(error));

    expect(await sender.send(buildMessage())).toBe('invalidToken');
  });

  it.each([
    'ServiceUnavailable',
    'BadDeviceToken',
    'ExpiredProviderToken',
    'max capacity reached',
  ])('rejects for the provider error "%s"', async error => {
    const { sender } = await startMockRelay(() => buildFailureResponse(error));

    await expect(sender.send(buildMessage())).rejects.toThrow(error);
  });

  it('removes the device token from an error message', async () => {
    const { sender } = await startMockRelay(() =>
      buildFailureResponse('Post "/3/device/device-token": EOF'),
    );

    await expect(sender.send(buildMessage())).rejects.toThrow(
      'Post "/3/device/[token]": EOF',
    );
  });

  it('rejects when the relay has the platform disabled', async () => {
    const { sender } = await startMockRelay(() =>
      buildRelayResponse({ counts: 0 }),
    );

    await expect(sender.send(buildMessage())).rejects.toThrow(
      'platform ios disabled',
    );
  });

  it('rejects an HTTP error status', async () => {
    const { sender } = await startMockRelay(reply => reply.code(503).send());

    await expect(sender.send(buildMessage())).rejects.toThrow('HTTP 503');
  });

  it('rejects when the relay does not respond within the timeout', async () => {
    const { sender } = await startMockRelay(
      () => new Promise(() => undefined),
      { timeoutMs: 50 },
    );

    await expect(sender.send(buildMessage())).rejects.toMatchObject({
      name: 'TimeoutError',
    });
  });

  it('reports that it is unavailable without a relay URL', async () => {
    const sender = createPushSender({ url: undefined, iosTopic: undefined });

    expect(sender.isAvailable).toBe(false);
    await expect(sender.send(buildMessage())).rejects.toThrow(
      'PUSH_RELAY_URL is not set',
    );
  });
});
