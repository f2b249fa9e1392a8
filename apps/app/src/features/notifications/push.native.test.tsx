import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import { newId } from '@scuba-social/core/common';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { openApp } from '../../testing/open-app.tsx';

const system = jest.mocked(Notifications);
const permission = (granted: boolean, canAskAgain = true) =>
  ({ granted, canAskAgain }) as Notifications.NotificationPermissionsStatus;
const requested = () => jest.mocked(fetch).mock.calls.map(([request]) => new URL((request as Request).url).pathname);

beforeEach(() => {
  process.env.EXPO_PUBLIC_EAS_PROJECT_ID = 'project';
  system.getPermissionsAsync.mockResolvedValue(permission(false));
});
afterEach(() => {
  delete process.env.EXPO_PUBLIC_EAS_PROJECT_ID;
});

test('asks for permission only on a press, and then registers the token', async () => {
  await openApp('notifications');
  const turnOn = await screen.findByRole('button', { name: 'Turn on' });
  expect(system.requestPermissionsAsync).not.toHaveBeenCalled();

  system.requestPermissionsAsync.mockResolvedValue(permission(true));
  system.getPermissionsAsync.mockResolvedValue(permission(true));
  system.getExpoPushTokenAsync.mockResolvedValue({ type: 'expo', data: 'ExponentPushToken[phone]' });
  fireEvent.press(turnOn);

  await waitFor(() => expect(requested()).toContain('/api/push-token'));
  expect(system.getExpoPushTokenAsync).toHaveBeenCalledWith({ projectId: 'project' });
  const channels = new Set(system.setNotificationChannelAsync.mock.calls.map(([id]) => id));
  expect([...channels]).toEqual(Platform.OS === 'android' ? ['safety', 'default'] : []);
});

test('a push that starts the app opens its screen, once', async () => {
  const id = newId();
  system.getPermissionsAsync.mockResolvedValue(permission(false, false));
  system.getLastNotificationResponse.mockReturnValueOnce({
    notification: { request: { content: { data: { id, path: '/settings/notifications' } } } },
  } as unknown as Notifications.NotificationResponse);
  await openApp('log');

  await screen.findByRole('heading', { name: 'Notification settings' });
  await screen.findByRole('button', { name: 'Open settings' });
  expect(system.clearLastNotificationResponse).toHaveBeenCalled();
  await waitFor(() => expect(requested()).toContain(`/api/notifications/${id}/read`));
});
