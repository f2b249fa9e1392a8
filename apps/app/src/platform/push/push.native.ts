import { PUSH_CHANNELS } from '@scuba-social/core/notifications';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { Push, PushPermission } from './types.ts';

const projectId = (): string | undefined => process.env.EXPO_PUBLIC_EAS_PROJECT_ID;

function permissionOf({ granted, canAskAgain }: Notifications.NotificationPermissionsStatus): PushPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'askable' : 'denied';
}

/** Android 13 asks for permission only once a channel exists, and drops a push whose channel does not. */
async function createChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  const { HIGH, DEFAULT } = Notifications.AndroidImportance;
  await Notifications.setNotificationChannelAsync(PUSH_CHANNELS.urgent, { name: 'Safety alerts', importance: HIGH });
  await Notifications.setNotificationChannelAsync(PUSH_CHANNELS.other, { name: 'Activity', importance: DEFAULT });
}

/** No handler is set, so the system shows nothing while the app is in front, where the app's own banner does. */
export const push: Push = {
  async permission() {
    return projectId() ? permissionOf(await Notifications.getPermissionsAsync()) : 'unsupported';
  },
  async ask() {
    await createChannels();
    return permissionOf(await Notifications.requestPermissionsAsync());
  },
  async findToken() {
    if ((await push.permission()) !== 'granted') return null;
    await createChannels();
    return (await Notifications.getExpoPushTokenAsync({ projectId: projectId() })).data;
  },
  onOpened(listener) {
    function open(response: Notifications.NotificationResponse | null): void {
      if (!response) return;
      // Otherwise it would open again at the next sign-in.
      Notifications.clearLastNotificationResponse();
      listener(response.notification.request.content.data);
    }
    open(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(open);
    return () => subscription.remove();
  },
  async setBadge(count) {
    if ((await push.permission()) === 'granted') await Notifications.setBadgeCountAsync(count);
  },
};
