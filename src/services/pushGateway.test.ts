import * as Notifications from 'expo-notifications';

import { createPushGateway } from './pushGateway';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5, HIGH: 6 },
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(),
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

const native = jest.mocked(Notifications);
const reference = {
  notificationId: 'notification-1',
  applianceId: 'appliance-1',
  kind: 'runFinished',
};

function buildNotification(data: object = reference) {
  return {
    request: { content: { title: 'Title', body: 'Body', data } },
  } as Notifications.Notification;
}

beforeEach(() => jest.resetAllMocks());

it.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])(
  'the native status %j is the permission %s',
  async (status, expectedPermission) => {
    native.getPermissionsAsync.mockResolvedValue(
      status as Notifications.NotificationPermissionsStatus,
    );

    expect(await createPushGateway().getPermission()).toBe(expectedPermission);
  },
);

it('registerToken creates the Android channels and returns the native token', async () => {
  native.getDevicePushTokenAsync.mockResolvedValue({
    type: 'android',
    data: 'fcm-token',
  });

  expect(await createPushGateway().registerToken()).toEqual({
    platform: 'android',
    token: 'fcm-token',
  });
  expect(
    native.setNotificationChannelAsync.mock.calls.map(
      ([channelId]) => channelId,
    ),
  ).toEqual(['runs', 'problems', 'care', 'supplies']);
});

it('unregisterToken removes the delivered pushes even if the token cannot be deleted', async () => {
  native.unregisterForNotificationsAsync.mockRejectedValue(
    new Error('SERVICE_NOT_AVAILABLE'),
  );

  await expect(createPushGateway().unregisterToken()).rejects.toThrow(
    'SERVICE_NOT_AVAILABLE',
  );

  expect(native.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
});

it('onNotification delivers a push from the server and ignores one without its data', () => {
  const handler = jest.fn();
  createPushGateway().onNotification(handler);
  const [receive] = native.addNotificationReceivedListener.mock.calls[0]!;

  receive(buildNotification({ campaign: 'other' }));
  receive(buildNotification());

  expect(handler.mock.calls).toEqual([
    [{ ...reference, title: 'Title', body: 'Body' }],
  ]);
});

it('onNotificationOpen delivers and clears the tap that launched the app', () => {
  native.getLastNotificationResponse.mockReturnValue({
    notification: buildNotification(),
    actionIdentifier: 'default',
  });
  const handler = jest.fn();

  createPushGateway().onNotificationOpen(handler);

  expect(handler.mock.calls).toEqual([[reference]]);
  expect(native.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});
